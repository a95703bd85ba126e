import { type ReactNode, useState } from 'react';
import { type LocalFile, pickFiles, pickPhotos } from '@/platform/pick-files';
import { useUpload } from '@/state/outbox/use-change';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/states';
import { forgetScan } from '../capture/interrupted-scan';
import { prepareFiles, type ReadyFile } from '../capture/prepare-file';
import { Scanner } from '../capture/scanner';
import type { Target } from './target';
import { UploadForm } from './upload-form';

/** They are all held in memory until the form is sent. */
const MOST_FILES = 30;

type Step =
  | { step: 'choose' | 'prepare' }
  | { step: 'scan'; title?: string }
  | ({ step: 'describe' } & Awaited<ReturnType<typeof prepareFiles>>);

export interface Source {
  title: string;
  subtitle: string;
  icon: IconName;
  onPress(): void;
}

export interface AddDocuments {
  begin(target: Target, step?: Step): void;
  /** Opens the camera. The scan is queued under this title, with no form to fill in. */
  scan(target: Target, title: string): void;
  /** Opens the file picker, or the choice of sources where there is a photo library too. */
  pick(target: Target): void;
  /** For files that were dropped on the screen. */
  take(target: Target, files: LocalFile[]): void;
  /** Whichever sheet is open. */
  sheet: ReactNode;
}

async function prepare(files: LocalFile[]): Promise<Step> {
  const { ready, refused } = await prepareFiles(files.slice(0, MOST_FILES));
  const extra = files.length - MOST_FILES;
  const leftOver = { name: `The last ${extra}`, problem: `Add up to ${MOST_FILES} files at a time.` };
  return { step: 'describe', ready, refused: extra > 0 ? [...refused, leftOver] : refused };
}

/** The way from "+" to a queued upload: choose a source, scan or pick, then check the form. */
export function useAddDocuments(extraSources: readonly Source[] = []): AddDocuments {
  const [open, setOpen] = useState<{ target: Target } & Step>();
  const { run } = useAction();
  const upload = useUpload();
  function close(): void {
    forgetScan();
    setOpen(undefined);
  }
  const begin: AddDocuments['begin'] = (target, step = { step: 'choose' }) => setOpen({ target, ...step });

  async function take(target: Target, files: LocalFile[]): Promise<void> {
    if (files.length === 0) return;
    const preparing = { target, step: 'prepare' } as const;
    setOpen(preparing);
    const next = await prepare(files);
    setOpen((now) => (now === preparing ? { target, ...next } : now));
  }

  function finishScan(target: Target, title: string | undefined, file: ReadyFile): void {
    const describe = (): void => begin(target, { step: 'describe', ready: [file], refused: [] });
    // If the device cannot store it, the form holds on to the scan, and sending from there says why.
    if (title) upload({ ...target, title }, file).then(close, describe);
    else describe();
  }

  function sheetFor(state: { target: Target } & Step): ReactNode {
    const { target } = state;
    const pickWith = (pick: () => Promise<LocalFile[]>) => () => run(async () => take(target, await pick()));

    if (state.step === 'scan') {
      return (
        <Scanner
          context={JSON.stringify(target)}
          onDone={(file) => finishScan(target, state.title, file)}
          onPickInstead={pickWith(pickFiles)}
          onClose={close}
        />
      );
    }
    if (state.step === 'prepare') {
      return (
        <Sheet title="Getting your files ready" onClose={close} isFlush>
          <Skeleton />
        </Sheet>
      );
    }
    if (state.step === 'describe') {
      const problems = state.refused.map(({ name, problem }) => (
        <Notice key={name + problem} tone="bad" title={`${name} was not added`}>
          {problem}
        </Notice>
      ));
      return state.ready.length > 0 ? (
        <UploadForm target={target} files={state.ready} onClose={close}>
          {problems}
        </UploadForm>
      ) : (
        <Sheet
          title="Nothing was added"
          onClose={close}
          footer={<Button kind="primary" label="Pick another file" onPress={pickWith(pickFiles)} />}
        >
          {problems}
        </Sheet>
      );
    }

    const sources: Source[] = [
      {
        title: 'Scan',
        subtitle: 'Photograph one page or several',
        icon: 'camera',
        onPress: () => begin(target, { step: 'scan' }),
      },
      {
        title: 'Pick PDF or photo',
        subtitle: 'One file or several, up to 20 MB each',
        icon: 'file',
        onPress: pickWith(pickFiles),
      },
      ...(pickPhotos
        ? [
            {
              title: 'Photo library',
              subtitle: 'Pictures that you have already taken',
              icon: 'image',
              onPress: pickWith(pickPhotos),
            } as const,
          ]
        : []),
      ...extraSources.map((source) => ({
        ...source,
        onPress(): void {
          close();
          source.onPress();
        },
      })),
    ];
    return (
      <Sheet
        title={target.category === 'report' ? 'Publish a report' : 'Add a document'}
        onClose={close}
        isFlush
      >
        {sources.map(({ icon, ...row }) => (
          <ListRow key={row.title} {...row} leading={<IconTile icon={icon} tone="accent" />} />
        ))}
      </Sheet>
    );
  }

  return {
    begin,
    take,
    scan: (target, title) => begin(target, { step: 'scan', title }),
    pick: (target) => (pickPhotos ? begin(target) : run(async () => take(target, await pickFiles()))),
    sheet: open && sheetFor(open),
  };
}
