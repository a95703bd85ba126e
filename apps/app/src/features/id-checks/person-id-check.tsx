import type { ReactNode } from 'react';

export function PersonIdCheck(_props: { userId: string }): ReactNode {
  return null;
}
