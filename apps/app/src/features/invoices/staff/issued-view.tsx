import type { Invoice, InvoiceTab } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { Chips } from '@/ui/chips';
import { SearchBar } from '@/ui/search-bar';
import { EmptyState } from '@/ui/states';
import { InvoiceRows } from '../list/invoice-rows';
import { useAccount, useInvoices } from '../use-invoices';
import { staffInvoicesPath } from './paths';

type Filter = InvoiceTab | 'all';

const FILTERS: Record<Filter, { label: string; title: string; message: string }> = {
  all: {
    label: 'All',
    title: 'No invoices yet',
    message: 'Issue one, and the client can see and pay it at once.',
  },
  unpaid: { label: 'Unpaid', title: 'Nothing is unpaid', message: 'Every invoice is settled.' },
  overdue: {
    label: 'Overdue',
    title: 'Nothing is overdue',
    message: 'No unpaid invoice is past its due date.',
  },
  paid: {
    label: 'Paid or void',
    title: 'None are paid yet',
    message: 'Paid, credited and void invoices are kept here.',
  },
  refund_due: {
    label: 'Refund due',
    title: 'No refunds are due',
    message: 'No client has paid more than they owe.',
  },
};

const OPTIONS = Object.entries(FILTERS).map(([value, { label }]) => ({ value: value as Filter, label }));

const entityNameOf = ({ entityName }: Invoice): string => entityName;

export function IssuedView({ entityId }: { entityId: string | undefined }): ReactNode {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const invoices = useInvoices(entityId, {
    tab: filter === 'all' ? undefined : filter,
    search: search || undefined,
  });
  const today = useAccount(entityId)?.today;
  const { title, message } = FILTERS[filter];
  const empty = search ? (
    <EmptyState
      icon="search"
      title="No invoice matches"
      message="Try its number, or part of the client’s name."
    />
  ) : (
    <EmptyState icon="invoice" title={title} message={message} />
  );
  return (
    <>
      <SearchBar label="Search invoices" onSearch={setSearch}>
        <Chips label="Show" options={OPTIONS} value={filter} onChange={setFilter} />
      </SearchBar>
      <InvoiceRows
        invoices={invoices}
        today={today}
        listHref={staffInvoicesPath(entityId)}
        nameOf={entityId ? undefined : entityNameOf}
        searchKey={`${filter} ${search}`}
        empty={empty}
      />
    </>
  );
}
