import type { ImportCounts } from '@portal/contract';

export function describeCounts({ added, updated, unchanged, failed }: ImportCounts): string {
  return Object.entries({ added, updated, unchanged, 'left out': failed })
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${count.toLocaleString('en-GB')} ${word}`)
    .join(', ');
}
