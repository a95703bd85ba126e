import type { ReactNode } from 'react';

export function IdQueueNotice(): ReactNode {
  return null;
}
