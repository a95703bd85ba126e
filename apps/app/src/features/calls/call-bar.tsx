import type { ReactNode } from 'react';

export function CallBar(): ReactNode {
  return null;
}
