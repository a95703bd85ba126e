import { daysBetween, formatDate, formatDayOf, formatPence, isInvoiceOverdue } from '@portal/domain';
import type { ReactNode } from 'react';
import { Card, Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { InvoiceBadge } from '../standing-badge';
import type { KnownInvoice } from '../use-invoices';

function sentence(invoice: KnownInvoice): string {
  const { status, dueDate, today, paidAt, paidPence, detail } = invoice;
  if (status === 'void')
    return detail?.voidReason ? `Nothing to pay. Voided: ${detail.voidReason}` : 'Nothing to pay';
  if (status === 'paid') {
    return paidAt && paidPence > 0 ? `Settled on ${formatDayOf(paidAt)}` : 'Nothing to pay';
  }
  if (!isInvoiceOverdue(invoice, today)) return `Due ${dueDate === today ? 'today' : formatDate(dueDate)}`;
  const days = daysBetween(dueDate, today);
  return `Was due ${formatDate(dueDate)}, ${days === 1 ? 'yesterday' : `${days} days ago`}`;
}

/** How much and by when, above the main thing to do about it. */
export function Summary({ invoice, children }: { invoice: KnownInvoice; children: ReactNode }): ReactNode {
  const { balancePence, totalPence, status, today } = invoice;
  const isPartLeft = balancePence > 0 && balancePence < totalPence;
  return (
    <Card padding={20} gap={16}>
      <Column gap={4}>
        <Row wrap justify="space-between" style={{ rowGap: 4 }}>
          <Money
            size="display"
            strong
            colour={status === 'void' ? 'muted' : 'text'}
            amount={isPartLeft ? balancePence : totalPence}
          />
          <InvoiceBadge invoice={invoice} today={today} />
        </Row>
        <Text size="small" colour="muted">
          {isPartLeft ? `Left to pay of ${formatPence(totalPence)}\n${sentence(invoice)}` : sentence(invoice)}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
