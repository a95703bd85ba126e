import type { DocumentCategory } from '../documents';

export const LETTER_KINDS = ['engagement', 'approval'] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

export const LETTER_STATUSES = ['sent', 'signed', 'withdrawn', 'replaced'] as const;
export type LetterStatus = (typeof LETTER_STATUSES)[number];

export const SIGNER_STATES = ['waiting', 'signed', 'declined'] as const;
export type SignerState = (typeof SIGNER_STATES)[number];

export const SIGNING_METHODS = ['drawn', 'typed', 'paper'] as const;
export type SigningMethod = (typeof SIGNING_METHODS)[number];

export const MAX_LETTER_SIGNERS = 20;
export const MAX_LETTER_PAGES = 500;

/** What a document must be filed as, to be sent as each kind. */
export const LETTER_CATEGORIES = {
  engagement: 'letter',
  approval: 'report',
} as const satisfies Record<LetterKind, DocumentCategory>;

export interface LetterFacts {
  kind: LetterKind;
  status: LetterStatus;
  /** Null for one that was signed elsewhere. */
  documentId: string | null;
  signers: readonly { userId: string; state: SignerState }[];
  /** The same report, published again since. While there is one, no approval counts. */
  newerDocumentId: string | null;
}

/** Withdrawn and replaced letters are only history. */
export function isCurrentLetter({ status }: Pick<LetterFacts, 'status'>): boolean {
  return status === 'sent' || status === 'signed';
}

/** Also whether they may decline. A query leaves a report open to approve, but declining a letter stands. */
export function maySignLetter(letter: LetterFacts, userId: string): boolean {
  const state = letter.signers.find((signer) => signer.userId === userId)?.state;
  if (letter.status !== 'sent' || letter.newerDocumentId) return false;
  return state === 'waiting' || (state === 'declined' && letter.kind === 'approval');
}

interface Report {
  title: string;
  obligationId?: string | null;
}

/** A report with the same title for the same deadline is a new version, whether or not the sender says so. */
export function isSameReport(earlier: Report, next: Report): boolean {
  const [was, is] = [earlier, next].map(({ title }) => title.trim().toLowerCase());
  return Boolean(next.obligationId) && earlier.obligationId === next.obligationId && was === is;
}

export function hasAnyoneSigned(signers: readonly { state: SignerState }[]): boolean {
  return signers.some(({ state }) => state === 'signed');
}

/** A signer can be added even once all have signed, which opens the letter again. */
export function mayAddLetterSigner(letter: LetterFacts): boolean {
  return isCurrentLetter(letter) && letter.documentId !== null && letter.signers.length < MAX_LETTER_SIGNERS;
}

/** What everyone has signed is an agreement, which the firm can replace but cannot take back. */
export function mayWithdrawLetter({ status, documentId }: Omit<LetterFacts, 'signers'>): boolean {
  return status === 'sent' || (status === 'signed' && documentId === null);
}

export function hasEveryoneSigned(signers: readonly { state: SignerState }[]): boolean {
  return signers.length > 0 && signers.every(({ state }) => state === 'signed');
}

/** `waiting` is for the firm, and `with_others` for signers of whom the client is not one. */
export const LETTER_STEP_STATES = ['waiting', 'with_others', 'to_sign', 'done'] as const;

export interface LetterStep {
  state: (typeof LETTER_STEP_STATES)[number];
  /** The letter to open, if there is one. */
  letterId: string | null;
}

/** A client's place with the letters of all their entities, which are given newest first. */
export function letterStepAmong(
  letters: readonly (LetterFacts & { id: string })[],
  userId: string,
): LetterStep {
  const current = letters.filter((letter) => letter.kind === 'engagement' && isCurrentLetter(letter));
  const whereTheyAre = (state: SignerState) =>
    current.find(({ signers }) =>
      signers.some((signer) => signer.userId === userId && signer.state === state),
    );

  const toSign = whereTheyAre('waiting');
  if (toSign) return { state: 'to_sign', letterId: toSign.id };
  const declined = whereTheyAre('declined');
  if (declined) return { state: 'waiting', letterId: declined.id };
  const signed = whereTheyAre('signed') ?? current.find(({ status }) => status === 'signed');
  if (signed) return { state: 'done', letterId: signed.id };
  const open = current.find(({ signers }) => signers.some(({ state }) => state === 'waiting'));
  return open ? { state: 'with_others', letterId: open.id } : { state: 'waiting', letterId: null };
}
