import type { DraftLine } from '@portal/domain';

/** What an invoice is for, in one line. */
export function linesInBrief([first, ...others]: readonly DraftLine[]): string {
  return others.length > 0 ? `${first?.desc} and ${others.length} more` : (first?.desc ?? '');
}
