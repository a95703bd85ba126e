import type { InputOf, NewDocument, OutputOf, RouteName, Routes } from '@portal/contract';
import type { AcceptedMime } from '@portal/domain';
import { randomUuid } from '@/platform/random';
import { useOutbox } from '../store';
import type { Call } from '../transport';
import { useToast } from '../use-action';

type QueuedName = {
  [Name in RouteName]: Routes[Name] extends { offline: 'queued' } ? Name : never;
}[RouteName];

export interface Wording {
  entityId: string | null;
  /** What it does, as the list of unsent changes shows it. */
  label: string;
  /** Shown once the server has it. */
  done: string;
}

/** The first of these in a write's path names the record that it is for. */
const RECORD_PARAMS = [
  'documentId',
  'postId',
  'itemId',
  'requestId',
  'obligationId',
  'invoiceId',
  'repeatingInvoiceId',
  'userId',
];

export function noRoom(): never {
  throw { code: 'internal', message: 'This device could not store it. Free some space and try again.' };
}

/**
 * Sends a write through the outbox. It resolves to the reply, or to null when the write is queued for later,
 * and rejects with an `ApiError` when the server refuses it there and then.
 */
export function useChange<Name extends QueuedName>(
  name: Name,
): (input: InputOf<Name>, wording: Wording) => Promise<OutputOf<Name> | null> {
  const outbox = useOutbox();
  const toast = useToast();
  return async (input, { entityId, label, done }) => {
    const id = randomUuid();
    const params = { ...(input as Call['input']).params } as Record<string, string | undefined>;
    const named = RECORD_PARAMS.map((param) => params[param]).find(Boolean);
    // A write that makes a new record depends on no other.
    const recordId = name.startsWith('create') ? id : (named ?? entityId ?? id);
    const result = await outbox.change({ id, name, input, label, entityId, recordId }).catch(noRoom);
    if (result?.error) throw result.error;
    toast(result ? done : 'Saved on this device. It will be sent as soon as it can be.');
    return result && (result.data as OutputOf<Name>);
  };
}

/** Queues a file, and resolves once the device has its own encrypted copy. */
export function useUpload(): (
  details: NewDocument,
  file: { mime: AcceptedMime; bytes: Uint8Array },
) => Promise<void> {
  const outbox = useOutbox();
  return (body, { mime, bytes }) => {
    const id = randomUuid();
    const entry = {
      id,
      recordId: id,
      entityId: body.entityId,
      label: body.title,
      file: { mime, sizeBytes: bytes.length },
    };
    return outbox
      .queue({ ...entry, name: 'createDocument', input: { params: { documentId: id }, body } }, bytes)
      .catch(noRoom);
  };
}
