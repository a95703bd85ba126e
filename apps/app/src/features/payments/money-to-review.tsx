import type { ReactNode } from 'react';

export function MoneyToReview(): ReactNode {
  return null;
}
