import type { Invoice } from '@portal/contract';
import { type CalendarDate, FIRST_NUMBERS, formatDate, formatPence } from '@portal/domain';
import { memo, type ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import type { TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';
import { InvoiceBadge } from '../standing-badge';
import { linesInBrief } from '../wording';

/** What is left to pay, or once nothing is, the total. */
function Amount({ invoice, size }: { invoice: Invoice; size?: 'small' }): ReactNode {
  const { balancePence, totalPence, status } = invoice;
  const isPartLeft = balancePence > 0 && balancePence < totalPence;
  return (
    <Column align="flex-end">
      <Money
        strong
        size={size}
        colour={status === 'void' ? 'muted' : 'text'}
        amount={isPartLeft ? balancePence : totalPence}
      />
      {isPartLeft && <Text size="caption" colour="muted" figure>{`of ${formatPence(totalPence)}`}</Text>}
    </Column>
  );
}

interface InvoiceView {
  today: CalendarDate;
  /** Set where the list mixes entities. */
  nameOf?(invoice: Invoice): string;
}

const NUMBER_CHARACTER_WIDTH = 11;

export function longestNumber(listed: readonly Invoice[]): number {
  return listed.reduce((most, { number }) => Math.max(most, number.length), FIRST_NUMBERS.invoices.length);
}

/** The first column fits a number of so many characters, since its last digits are what tell invoices apart. */
export function invoiceColumns({ today, nameOf }: InvoiceView, characters: number): TableColumn<Invoice>[] {
  return [
    { name: 'Number', width: characters * NUMBER_CHARACTER_WIDTH, cell: ({ number }) => number },
    {
      name: nameOf ? 'To' : 'For',
      cell: (invoice) =>
        nameOf ? (
          <Column flex={1}>
            <Text size="small" numberOfLines={1}>
              {nameOf(invoice)}
            </Text>
            <Text size="caption" colour="muted" numberOfLines={1}>
              {linesInBrief(invoice.lines)}
            </Text>
          </Column>
        ) : (
          linesInBrief(invoice.lines)
        ),
    },
    { name: 'Issued', width: 100, cell: ({ issueDate }) => formatDate(issueDate) },
    { name: 'Due', width: 100, cell: ({ dueDate }) => formatDate(dueDate) },
    { name: 'Status', width: 112, cell: (invoice) => <InvoiceBadge invoice={invoice} today={today} /> },
    {
      name: 'Amount',
      width: 120,
      isFigure: true,
      cell: (invoice) => <Amount invoice={invoice} size="small" />,
    },
  ];
}

export const InvoiceRow = memo(function InvoiceRow(
  props: InvoiceView & { invoice: Invoice; listHref: string },
): ReactNode {
  const { invoice, listHref, today, nameOf } = props;
  const href = `${listHref}/${invoice.id}`;
  return (
    <DetailRow
      href={href}
      listHref={listHref}
      title={invoice.number}
      trailing={
        <Column align="flex-end" gap={4}>
          <Amount invoice={invoice} />
          <InvoiceBadge invoice={invoice} today={today} />
        </Column>
      }
    >
      <Text size="small" numberOfLines={1}>
        {nameOf?.(invoice) ?? linesInBrief(invoice.lines)}
      </Text>
      <Text size="caption" colour="muted">
        {`Issued ${formatDate(invoice.issueDate, today)} · Due ${formatDate(invoice.dueDate, today)}`}
      </Text>
    </DetailRow>
  );
});
