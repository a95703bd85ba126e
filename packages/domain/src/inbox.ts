export const INBOX_KINDS = [
  'message',
  'answer',
  'upload',
  'signed',
  'declined',
  'idCheck',
  'taxPaid',
] as const;
export type InboxKind = (typeof INBOX_KINDS)[number];

/** An ID check stays until someone approves or rejects it. */
export function mayDismissFromInbox(kind: InboxKind): boolean {
  return kind !== 'idCheck';
}
