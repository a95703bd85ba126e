export const ID_STATUSES = ['not_started', 'submitted', 'approved', 'rejected'] as const;
export type IdStatus = (typeof ID_STATUSES)[number];

export const ID_STATUS_NAMES: Record<IdStatus, string> = {
  not_started: 'Not started',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
};

/** Each slot takes a document of the category with its name. */
export const ID_SLOTS = ['id', 'address'] as const;
export type IdSlot = (typeof ID_SLOTS)[number];

export const RISK_RATINGS = ['low', 'medium', 'high'] as const;
export type RiskRating = (typeof RISK_RATINGS)[number];

export const RISK_RATING_NAMES: Record<RiskRating, string> = { low: 'Low', medium: 'Medium', high: 'High' };

export function areIdSlotsOpen(status: IdStatus): boolean {
  return status === 'not_started' || status === 'rejected';
}

interface SlotFile {
  sha256: string | null;
  thumbnail: string;
}

const SLOT_WORDS: Record<IdSlot, string> = { id: 'photo ID', address: 'proof of address' };

/** Why these two cannot be submitted, or null if they can. */
export function idSubmissionProblem(files: Record<IdSlot, SlotFile | null>): string | null {
  const missing = ID_SLOTS.filter((slot) => !files[slot]).map((slot) => SLOT_WORDS[slot]);
  if (missing.length > 0) return `Add your ${missing.join(' and ')} to submit.`;
  if (files.id?.sha256 === files.address?.sha256) {
    return 'Your photo ID and proof of address must be two different documents. Replace one of them.';
  }
  const locked = ID_SLOTS.find((slot) => files[slot]?.thumbnail === 'locked');
  if (!locked) return null;
  return `Your ${SLOT_WORDS[locked]} needs a password, so your firm could not open it. Replace it with a photo or an unlocked copy.`;
}

/** `added` is in its slot but not submitted, so the firm is not yet looking at it. */
export const UPLOAD_STEP_STATES = ['to_do', 'added', 'done'] as const;
export type UploadStepState = (typeof UPLOAD_STEP_STATES)[number];

export function uploadStepState(status: IdStatus, isSlotFilled: boolean): UploadStepState {
  if (!areIdSlotsOpen(status)) return 'done';
  return isSlotFilled ? 'added' : 'to_do';
}
