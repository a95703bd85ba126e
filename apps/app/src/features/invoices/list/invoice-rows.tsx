import type { Invoice } from '@portal/contract';
import { type CalendarDate, londonDate } from '@portal/domain';
import { type ReactNode, useMemo } from 'react';
import type { List } from '@/state/requests';
import { LongList } from '@/ui/long-list';
import { TableHeader, TableRow } from '@/ui/table';

import { InvoiceRow, invoiceColumns, longestNumber } from './invoice-row';
import { useIsRoomy } from './use-is-roomy';

interface InvoiceRowsProps {
  invoices: List<Invoice>;
  /** The portal's date. The device's stands in until it is known. */
  today: CalendarDate | undefined;
  /** Each invoice is under it, by id. */
  listHref: string;
  /** Set where the list mixes entities. Every row is drawn again when it is another function. */
  nameOf?(invoice: Invoice): string;
  searchKey: string;
  empty: ReactNode;
}

export function InvoiceRows({ invoices, today, listHref, nameOf, ...list }: InvoiceRowsProps): ReactNode {
  const isRoomy = useIsRoomy(listHref);
  const day = today ?? londonDate(new Date());
  const characters = longestNumber(invoices.data ?? []);
  const columns = useMemo(
    () => invoiceColumns({ today: day, nameOf }, characters),
    [day, nameOf, characters],
  );
  return (
    <LongList {...list} list={invoices} header={isRoomy && <TableHeader columns={columns} />}>
      {(invoice) =>
        isRoomy ? (
          <TableRow columns={columns} item={invoice} href={`${listHref}/${invoice.id}`} />
        ) : (
          <InvoiceRow today={day} nameOf={nameOf} invoice={invoice} listHref={listHref} />
        )
      }
    </LongList>
  );
}
