import type { InputOf } from '@portal/contract';
import type { AcceptedMime } from '@portal/domain';
import { randomUuid } from '@/platform/random';
import type { ApiError, Call } from '../transport';

/** A write that has not reached the server yet. It is stored as JSON, so later releases must read this shape. */
export interface Entry extends Call {
  /** Also its idempotency key and, for an upload, the document's id. */
  id: string;
  /** Its place in the queue. */
  order: number;
  /** What it does, in words fit to show. */
  label: string;
  entityId: string | null;
  /** Writes to one record are sent in order, and a refused one holds back those after it. */
  recordId: string;
  /** Set for an upload, whose bytes are stored beside it. */
  file?: { mime: AcceptedMime; sizeBytes: number };
  /** How often an upload's bytes have set off. After the first time, they may have arrived. */
  startCount?: number;
  refusal?: ApiError;
  /** What its own screen shows in place of the record until the server has it. */
  standIn?: object;
}

export type UploadEntry = Entry & {
  name: 'createDocument';
  input: InputOf<'createDocument'>;
  file: NonNullable<Entry['file']>;
};

export function isUpload(entry: Entry): entry is UploadEntry {
  return entry.name === 'createDocument';
}

/** A message's file keeps its place among the words around it, so messages have a lane of their own. */
export function laneOf({ name }: Pick<Entry, 'name'>): 'changes' | 'files' | 'messages' {
  if (name === 'createDocument') return 'files';
  return ['startThread', 'sendPost', 'sendPostFile'].includes(name) ? 'messages' : 'changes';
}

export function versionIn(value: unknown): number | undefined {
  return (value as { version?: number } | undefined)?.version;
}

export function withVersion(entry: Entry, version: number | undefined): Entry {
  return { ...entry, input: { ...entry.input, body: { ...(entry.input.body as object), version } } };
}

/** The first entry that is neither refused nor behind a refused one. An upload that keeps being cut lets others by. */
export function nextToSend(entries: readonly Entry[]): Entry | undefined {
  const heldRecords = new Set<string>();
  const ready = entries.filter((entry) => {
    if (entry.refusal) heldRecords.add(entry.recordId);
    return !heldRecords.has(entry.recordId);
  });
  return ready.sort((one, other) => (one.startCount ?? 0) - (other.startCount ?? 0))[0];
}

/** Takes back a discarded file. Null if it cannot have arrived. */
export function removalOf({
  id,
  name,
  input,
  label,
  entityId,
  startCount,
}: Entry): Omit<Entry, 'order'> | null {
  const removal = { id: randomUuid(), label: `Take back ${label}`, entityId, recordId: id };
  if (name === 'sendPostFile') return { ...removal, name: 'removePost', input: { params: input.params } };
  return startCount ? { ...removal, name: 'removeDocument', input: { params: { documentId: id } } } : null;
}
