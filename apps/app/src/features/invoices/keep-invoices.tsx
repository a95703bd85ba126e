import type { ReactNode } from 'react';

export function KeepInvoices(_props: { entityId: string }): ReactNode {
  return null;
}
