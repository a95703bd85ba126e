import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { useAccount, useInvoices } from './use-invoices';

function KeepLists({ entityId }: { entityId?: string }): ReactNode {
  useAccount(entityId);
  useInvoices(entityId, { tab: 'unpaid' });
  useInvoices(entityId, { tab: 'paid' });
  return null;
}

/** Keeps an entity's invoices fetched, so that they open at once and with no connection. */
export function KeepInvoices({ entityId }: { entityId: string }): ReactNode {
  useRead('getPaymentOptions', {});
  return (
    <>
      <KeepLists entityId={entityId} />
      <KeepLists />
    </>
  );
}
