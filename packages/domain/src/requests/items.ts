import type { DocumentCategory } from '../documents';

export const REQUEST_ITEM_KINDS = ['document', 'answer', 'yes_no'] as const;
export type RequestItemKind = (typeof REQUEST_ITEM_KINDS)[number];

export const REQUEST_ITEM_STATES = ['missing', 'sent', 'returned', 'accepted'] as const;
export type RequestItemState = (typeof REQUEST_ITEM_STATES)[number];

/** ID has its own check, out of co-directors' sight, and only staff publish reports. */
export const REQUEST_CATEGORIES = [
  'receipts',
  'bank',
  'payroll',
  'tax_return',
  'letter',
  'other',
] as const satisfies readonly DocumentCategory[];
export type RequestCategory = (typeof REQUEST_CATEGORIES)[number];

/** `closed` is a request whose deadline is done or deleted, or whose engagement has ended. */
export const REQUEST_STATUSES = ['open', 'in_review', 'complete', 'closed', 'withdrawn'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const REQUEST_ANSWER_TYPES = ['text', 'yes', 'no', 'not_applicable'] as const;
export type RequestAnswerType = (typeof REQUEST_ANSWER_TYPES)[number];

export const MAX_REQUEST_ITEMS = 40;
export const MAX_REQUESTS_AT_ONCE = 1000;

export interface AskedItem {
  kind: RequestItemKind;
  label: string;
  help: string;
  /** Where its uploads are filed. */
  category: RequestCategory;
}

export const REQUEST_ITEM_KIND_NAMES: Record<RequestItemKind, string> = {
  document: 'A document',
  answer: 'An answer',
  yes_no: 'Yes or no',
};

export const REQUEST_ANSWER_NAMES: Record<RequestAnswerType, string> = {
  text: 'Answered',
  yes: 'Yes',
  no: 'No',
  not_applicable: 'Does not apply',
};

/** A returned item is the client's to do again. */
export function isItemMissing(state: RequestItemState): boolean {
  return state === 'missing' || state === 'returned';
}

/** Words may stand in for a document, as in "I have posted it". */
export function answerTypesFor(kind: RequestItemKind): readonly RequestAnswerType[] {
  return kind === 'yes_no' ? ['yes', 'no', 'not_applicable'] : ['text', 'not_applicable'];
}

export interface RequestCounts {
  missingCount: number;
  /** Sent, and not yet accepted or returned. */
  toReviewCount: number;
}

export function countRequestItems(items: readonly { state: RequestItemState }[]): RequestCounts {
  return {
    missingCount: items.filter(({ state }) => isItemMissing(state)).length,
    toReviewCount: items.filter(({ state }) => state === 'sent').length,
  };
}

/** Where a request stands while its deadline is open. */
export function requestProgress({ missingCount, toReviewCount }: RequestCounts): RequestStatus {
  if (missingCount > 0) return 'open';
  return toReviewCount > 0 ? 'in_review' : 'complete';
}

/** Two items with the same key ask for the same thing. */
export function requestItemKey({ label }: Pick<AskedItem, 'label'>): string {
  return label.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}
