import type { InputOf, Invoice, InvoiceDetail, InvoicePage } from '@portal/contract';
import { useMemo } from 'react';
import { isWithdrawn } from '@/state/api';
import { type List, type Read, useList, useRead } from '@/state/requests';
import { useAppSelector } from '@/state/store';

type Query = InputOf<'listAllInvoices'>['query'];

/** With no entity, the invoices of every entity that the person can see. */
function listCall(
  entityId: string | undefined,
  query: Query,
): ['listInvoices' | 'listAllInvoices', { query: Query }] {
  const input = entityId ? { params: { entityId }, query } : { query };
  return [entityId ? 'listInvoices' : 'listAllInvoices', input];
}

export function useInvoices(entityId: string | undefined, query: Query): List<Invoice> {
  return useList(...listCall(entityId, query));
}

/** What is owed in all, and the portal's date. These hold whichever tab, search or page is showing. */
export function useAccount(entityId: string | undefined): Pick<InvoicePage, 'owed' | 'today'> | undefined {
  return useRead(...listCall(entityId, { tab: 'unpaid', limit: 1 })).data;
}

/** A list knows an invoice's lines and balance, but not its payments, credit notes or addresses. */
export type KnownInvoice = Invoice &
  Pick<InvoiceDetail, 'today' | 'bankAccount'> & { detail?: InvoiceDetail };

/** An invoice in full. Until that comes, and for as long as it cannot, what the latest saved list says of it. */
export function useInvoice(invoiceId: string): Read<KnownInvoice> {
  const read = useRead('getInvoice', { params: { invoiceId } });
  const { data: detail, error } = read;
  const replies = useAppSelector((state) => (detail || isWithdrawn(error) ? undefined : state.saved.replies));
  const data = useMemo(() => {
    if (detail) return { ...detail, detail };
    return Object.entries(replies ?? {})
      .filter(([path]) => /\/invoices(\?|$)/.test(path))
      .map(([, reply]) => reply.data as InvoicePage)
      .flatMap(({ items, today, bankAccount }) =>
        items.filter(({ id }) => id === invoiceId).map((row) => ({ ...row, today, bankAccount })),
      )
      .at(-1);
  }, [detail, replies, invoiceId]);
  return { ...read, data };
}
