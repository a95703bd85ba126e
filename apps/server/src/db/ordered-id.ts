import { randomUUID } from 'node:crypto';

/**
 * A version 7 UUID, for records that are added in bulk. Those made together sit together in every index,
 * so a commit encrypts and writes a few pages, and not one for each row.
 */
export function orderedId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
