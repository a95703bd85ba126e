import { fileNameFor } from '../files';
import type { LetterFacts, LetterKind, SignerState } from './states';

export const LETTER_KIND_NAMES: Record<LetterKind, string> = {
  engagement: 'Engagement letter',
  approval: 'Report for approval',
};

export const SIGNER_STATE_NAMES: Record<LetterKind, Record<SignerState, string>> = {
  engagement: { waiting: 'Not signed yet', signed: 'Signed', declined: 'Declined' },
  approval: { waiting: 'Not approved yet', signed: 'Approved', declined: 'Queried' },
};

/** Shown beside the button that signs, and kept with each signature as what the signer agreed to. */
export const SIGNING_STATEMENTS: Record<LetterKind, string> = {
  engagement: 'I have read this letter and agree to its terms. I intend this to be my signature.',
  approval: 'I have read this report and approve it. I intend this to be my signature.',
};

/** The word comes first, since a long title is cut short. */
export function signedCopyName({ kind, title }: { kind: LetterKind; title: string }): string {
  return fileNameFor(`${SIGNER_STATE_NAMES[kind].signed} - ${title}`, 'application/pdf');
}

export interface LetterStanding {
  label: string;
  /** `yours` waits for the viewer, and `others` for someone else. */
  tone: 'yours' | 'others' | 'declined' | 'done' | 'closed';
}

/** Where a letter stands, in a few words, for one viewer. */
export function letterStanding(letter: LetterFacts, viewerId: string): LetterStanding {
  const { kind, status, signers } = letter;
  const names = SIGNER_STATE_NAMES[kind];
  if (status === 'withdrawn') return { label: 'Withdrawn', tone: 'closed' };
  if (status === 'replaced') return { label: 'Replaced by a new version', tone: 'closed' };
  if (letter.newerDocumentId) return { label: 'A newer version is published', tone: 'declined' };
  if (status === 'signed')
    return { label: letter.documentId ? names.signed : 'Signed elsewhere', tone: 'done' };

  const act = kind === 'approval' ? 'approval' : 'signature';
  const waiting = signers.filter(({ state }) => state === 'waiting');
  if (waiting.some(({ userId }) => userId === viewerId)) {
    return { label: `Waiting for your ${act}`, tone: 'yours' };
  }
  if (signers.some(({ state }) => state === 'declined')) return { label: names.declined, tone: 'declined' };
  return { label: `Waiting for ${waiting.length} ${act}${waiting.length === 1 ? '' : 's'}`, tone: 'others' };
}
