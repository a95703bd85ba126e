/** What a gateway will charge in one go: 30p, and eight digits. */
export const CARD_LIMITS = { leastPence: 30, mostPence: 99_999_999 } as const;

/** Why this balance cannot be paid by card, if it cannot. */
export function whyNotByCard(balancePence: number): string | null {
  if (balancePence < CARD_LIMITS.leastPence) {
    return 'A card payment must be at least 30p. Please pay this by bank transfer.';
  }
  if (balancePence > CARD_LIMITS.mostPence) {
    return 'A card payment must be under £1,000,000. Please pay this by bank transfer.';
  }
  return null;
}

/** Why a card payment needs a person. */
export const MONEY_REVIEW_KINDS = [
  'paid_twice',
  'paid_after_void',
  'wrong_amount',
  'unconfirmed',
  'refund',
  'refund_failed',
  'dispute',
  'dispute_won',
  'dispute_lost',
] as const;
export type MoneyReviewKind = (typeof MONEY_REVIEW_KINDS)[number];
