import { type InputOf, type RouteFacts, type RouteName, routeFacts } from '@portal/contract';
import type { Session } from '../session';
import type { ApiError, Result } from '../transport';
import type { Upload } from '../upload-request';
import type { Entry, UploadEntry } from './entry';

const FILE_LOST: ApiError = {
  code: 'not_found',
  message: 'This device no longer has the file. Please add it again.',
};

/** Whether sending the same thing later could succeed with no help from anyone. */
export function isPassing(error: ApiError): boolean {
  return ['unreachable', 'disk_full', 'rate_limited', 'not_signed_in', 'two_factor_required'].includes(
    error.code,
  );
}

export async function deliverChange(session: Session, { name, input, id }: Entry): Promise<Result<unknown>> {
  const result = await session.call(name, input as InputOf<RouteName>, { idempotencyKey: id });
  const isAlreadyGone = routeFacts[name].method === 'DELETE' && result.error?.code === 'not_found';
  return isAlreadyGone ? { data: undefined } : result;
}

/** Both steps can be repeated. If only the reply to the second was lost, the file is not sent again. */
export async function deliverUpload(
  session: Session,
  { input, file }: UploadEntry,
  bytes: Uint8Array | null,
  /** `mayStart` is asked just before the bytes set off. */
  { mayStart, ...watch }: Pick<Upload, 'onProgress' | 'signal'> & { mayStart(): Promise<boolean> },
): Promise<Result<unknown>> {
  const described = await session.call('createDocument', input);
  if (described.error || described.data.uploadState === 'done' || !(await mayStart())) return described;
  if (!bytes) return { error: FILE_LOST };
  return session.call(
    'uploadContent',
    { params: input.params },
    { upload: { bytes, mime: file.mime, ...watch } },
  );
}

/** For a route that takes a file in one step. */
export async function deliverFile(
  session: Session,
  { name, input }: Entry,
  { bytes, ...upload }: Omit<Upload, 'bytes'> & { bytes: Uint8Array | null },
): Promise<Result<unknown>> {
  if (!bytes) return { error: FILE_LOST };
  return session.call(name, input as InputOf<RouteName>, { upload: { ...upload, bytes } });
}

/** A record is read from the path that its edits go to. A write with no such read is not an edit. */
export function readBehind({ name }: Entry): RouteName | undefined {
  const isItsRead = (other: RouteFacts): boolean =>
    other.method === 'GET' && other.path === routeFacts[name].path;
  return Object.entries(routeFacts).find(([, route]) => isItsRead(route))?.[0] as RouteName | undefined;
}

/** The record that an edit is for, as it now stands. */
export function fetchEdited(session: Session, entry: Entry): Promise<Result<unknown>> {
  return session.call(readBehind(entry) as RouteName, { params: entry.input.params } as InputOf<RouteName>);
}
