import type { ImportPreview, InputOf } from '@portal/contract';
import { type ImportField, MAX_IMPORT_BYTES } from '@portal/domain';
import { useRef, useState } from 'react';
import type { LocalFile } from '@/platform/pick-files';
import { randomUuid } from '@/platform/random';
import { api, tagsChanged } from '@/state/api';
import { useAppDispatch, useSession } from '@/state/store';
import type { Upload } from '@/state/upload-request';

export interface Choices {
  /** Undefined leaves it to the headings. */
  columns?: (ImportField | null)[];
  /** A member of staff's id for each name in the file that was matched by hand. */
  accountants: ReadonlyMap<string, string>;
  addStaff: boolean;
}

/** A file that has been checked and not yet imported. It is held here, since the server keeps none of it. */
export interface Draft {
  id: string;
  fileName: string;
  bytes: Uint8Array;
  choices: Choices;
  preview: ImportPreview;
  /** The accountants that the file's columns alone leave unknown, who stay listed once they are matched. */
  strangers: ImportPreview['unknownAccountants'];
}

interface Drafting {
  draft: Draft | null;
  isChecking: boolean;
  problem: string | null;
  open(files: LocalFile[]): Promise<void>;
  change(choices: Partial<Choices>): Promise<void>;
  /** Resolves to the import's id. */
  start(draft: Draft): Promise<string>;
  close(): void;
}

const NO_CHOICES: Choices = { accountants: new Map(), addStaff: false };

function queryFor({ columns, accountants, addStaff }: Choices): InputOf<'previewImport'>['query'] {
  return {
    columns: columns?.map((field) => field ?? '-').join(),
    accountants: [...accountants].map(([name, userId]) => `${userId} ${name}`).join('\n'),
    addStaff: addStaff ? 'yes' : undefined,
  };
}

function uploadOf(bytes: Uint8Array): { upload: Upload } {
  return {
    upload: {
      bytes,
      mime: 'application/octet-stream',
      onProgress() {},
      signal: new AbortController().signal,
    },
  };
}

async function readOne([file, ...others]: [LocalFile, ...LocalFile[]]): Promise<Uint8Array> {
  try {
    if (others.length > 0) throw new Error('Import one file at a time.');
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      throw new Error(
        `The file is over ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Keep only your own clients, or split it.`,
      );
    }
    return await file.read();
  } finally {
    for (const copy of [file, ...others]) copy.discard();
  }
}

export function useDraft(): Drafting {
  const session = useSession();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const latestCheck = useRef(0);

  async function previewOf(bytes: Uint8Array, choices: Choices): Promise<ImportPreview> {
    const { data, error } = await session.call(
      'previewImport',
      { query: queryFor(choices) },
      uploadOf(bytes),
    );
    if (error) throw error;
    return data;
  }

  /** Only the latest check counts, whatever order the replies come in. */
  async function check(work: () => Promise<Draft>): Promise<void> {
    latestCheck.current += 1;
    const mine = latestCheck.current;
    setIsChecking(true);
    setProblem(null);
    const checked = await work().catch(({ message }: Error) => message);
    if (mine !== latestCheck.current) return;
    if (typeof checked === 'string') setProblem(checked);
    else setDraft(checked);
    setIsChecking(false);
  }

  return {
    draft,
    isChecking,
    problem,
    async open([file, ...others]) {
      if (!file) return;
      await check(async () => {
        const bytes = await readOne([file, ...others]);
        const preview = await previewOf(bytes, NO_CHOICES);
        const strangers = preview.unknownAccountants;
        return { id: randomUuid(), fileName: file.name, bytes, choices: NO_CHOICES, preview, strangers };
      });
    },
    async change(changes) {
      if (!draft) return;
      const choices = changes.columns ? { ...NO_CHOICES, ...changes } : { ...draft.choices, ...changes };
      const changed = { ...draft, id: randomUuid(), choices };
      setDraft(changed);
      await check(async () => {
        const preview = await previewOf(draft.bytes, choices);
        const isUnmatched = choices.accountants.size === 0 && !choices.addStaff;
        return { ...changed, preview, strangers: isUnmatched ? preview.unknownAccountants : draft.strangers };
      });
    },
    async start({ id, fileName, bytes, choices }) {
      const input = { params: { importId: id }, query: { ...queryFor(choices), fileName } };
      const { error } = await session.call('startImport', input, uploadOf(bytes));
      if (error) throw error;
      dispatch(api.util.invalidateTags(tagsChanged('startImport')));
      return id;
    },
    close() {
      latestCheck.current += 1;
      setDraft(null);
      setProblem(null);
      setIsChecking(false);
    },
  };
}
