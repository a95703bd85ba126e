import { otherTabs } from '@/platform/other-tabs';
import type { Session } from '../session';
import type { ApiError, Result } from '../transport';
import { deliverChange, deliverFile, deliverUpload, fetchEdited, isPassing } from './deliver';
import { type Entry, isUpload, laneOf, nextToSend, removalOf, versionIn, withVersion } from './entry';
import type { EntryStore } from './entry-store';
import { createLane, type Lane } from './lane';
import type { Progress } from './slice';

/** How long a form waits for the server's answer before it is told that its change is queued. */
const PATIENCE_MS = 4000;

const FAULTS_BORNE = 3;

type NewEntry = Omit<Entry, 'order'>;

export interface Outbox {
  /** Stores a change and tries it at once. Null means that it is queued. A prompt refusal is not kept. */
  change(entry: NewEntry): Promise<Result<unknown> | null>;
  /** Resolves once the entry, and any file, is safe on the device. */
  queue(entry: NewEntry, bytes?: Uint8Array): Promise<void>;
  /** Tries a refused entry again. An edit that was stale goes on top of the record as it now stands. */
  retry(entry: Entry): Promise<void>;
  /** An upload that may have arrived is taken back as well. */
  discard(id: string): Promise<void>;
  fileOf(id: string): Promise<Uint8Array | null>;
  /** Sends whatever is waiting. */
  send(): void;
  close(): void;
}

interface Listener {
  onEntries(entries: Entry[]): void;
  onProgress(progress: Progress | null): void;
  /** The server answered, or could not be reached. */
  onOutcome(entry: Entry, result: Result<unknown>): Promise<void>;
  /** Whether the connection dropped before any screen had read this record. */
  isUnseen(recordId: string): boolean;
}

/** One person's queued writes. Files have a lane of their own, so a large one holds up no change. */
export function openOutbox(session: Session, store: EntryStore, listener: Listener): Outbox {
  const waiters = new Map<string, (result: Result<unknown> | null) => void>();
  const faultCounts = new Map<string, number>();
  const uploading = new Map<string, AbortController>();
  let isClosed = false;

  /** A change whose form is still waiting for the answer is not shown as queued. */
  async function show(): Promise<void> {
    const entries = await store.list();
    if (!isClosed) listener.onEntries(entries.filter(({ id }) => !waiters.has(id)));
  }

  function announce(): Promise<void> {
    otherTabs.tell();
    return show();
  }

  async function deliver(entry: Entry): Promise<Result<unknown>> {
    if (!entry.file) return deliverChange(session, entry);
    const { id } = entry;
    const stop = new AbortController();
    uploading.set(id, stop);
    const onProgress = (share: number): void => listener.onProgress({ id, percent: Math.floor(share * 100) });
    function mayStart(): Promise<boolean> {
      entry.startCount = (entry.startCount ?? 0) + 1;
      return store.replace(entry);
    }
    const bytes = await store.fileOf(id);
    const watch = { onProgress, signal: stop.signal };
    if (isUpload(entry)) return deliverUpload(session, entry, bytes, { ...watch, mayStart });
    return deliverFile(session, entry, { ...watch, bytes, mime: entry.file.mime });
  }

  /** Later edits of a record were made on top of this one, so they move to the record's new version with it. */
  async function passOnVersion(edit: Entry, record: unknown): Promise<void> {
    const seen = versionIn(edit.input.body);
    if (seen === undefined) return;
    for (const later of await store.list()) {
      const isOnTop =
        later.id !== edit.id && later.recordId === edit.recordId && versionIn(later.input.body) === seen;
      if (isOnTop) await store.replace(withVersion(later, versionIn(record)));
    }
  }

  /** A fault at the server is often over in seconds. */
  function isWorthAnotherTry({ id }: Entry, error: ApiError): boolean {
    const faultCount = (faultCounts.get(id) ?? 0) + 1;
    faultCounts.set(id, faultCount);
    return error.code === 'internal' && faultCount <= FAULTS_BORNE;
  }

  async function sendNext(lane: keyof typeof lanes): Promise<'more' | 'idle' | 'wait'> {
    const entry = nextToSend((await store.list()).filter((other) => laneOf(other) === lane));
    if (!entry || isClosed) return 'idle';
    const result = await deliver(entry);
    const wasDiscarded = uploading.get(entry.id)?.signal.aborted;
    uploading.delete(entry.id);
    if (isClosed) return 'idle';
    if (!wasDiscarded) await listener.onOutcome(entry, result);
    if (entry.file) listener.onProgress(null);
    if (wasDiscarded) return 'more';
    // Otherwise the file would seem to have vanished. Trying it again does not send its bytes twice.
    if (isUpload(entry) && !result.error && listener.isUnseen(entry.id)) return 'wait';
    const waiter = waiters.get(entry.id);
    if (result.error && (isPassing(result.error) || (!waiter && isWorthAnotherTry(entry, result.error))))
      return 'wait';

    waiter?.(result);
    if (!result.error) await passOnVersion(entry, result.data);
    await (result.error && !waiter
      ? store.replace({ ...entry, refusal: result.error })
      : store.remove(entry.id));
    waiters.delete(entry.id);
    await announce();
    return 'more';
  }

  const lanes: Record<ReturnType<typeof laneOf>, Lane> = {
    changes: createLane('changes', () => sendNext('changes')),
    files: createLane('files', () => sendNext('files')),
    messages: createLane('messages', () => sendNext('messages')),
  };

  function send(): void {
    // A locked keychain is tried again by the lanes.
    show().catch(() => undefined);
    for (const lane of Object.values(lanes)) lane.run();
  }

  const stopListening = otherTabs.listen(show);

  return {
    async change(entry) {
      const answer = new Promise<Result<unknown> | null>((resolve) => waiters.set(entry.id, resolve));
      await store.add(entry);
      const patience = new Promise<void>((resolve) => setTimeout(resolve, PATIENCE_MS));
      const result = (await Promise.race([answer, lanes[laneOf(entry)].run(), patience])) ?? null;
      if (!result) {
        waiters.delete(entry.id);
        await announce();
      }
      return result;
    },

    async queue(entry, bytes) {
      await store.add(entry, bytes);
      await announce();
      lanes[laneOf(entry)].run();
    },

    async retry(entry) {
      let again = entry;
      if (entry.refusal?.code === 'stale') {
        const { data, error } = await fetchEdited(session, entry);
        if (error) throw error;
        await passOnVersion(entry, data);
        again = withVersion(entry, versionIn(data));
      }
      await store.replace({ ...again, refusal: undefined });
      send();
    },

    async discard(id) {
      const entry = await store.remove(id);
      const removal = entry && removalOf(entry);
      if (removal) await store.add(removal);
      uploading.get(id)?.abort();
      await announce();
      send();
    },

    fileOf: store.fileOf,
    send,

    close() {
      isClosed = true;
      for (const stop of uploading.values()) stop.abort();
      for (const lane of Object.values(lanes)) lane.stop();
      stopListening();
    },
  };
}
