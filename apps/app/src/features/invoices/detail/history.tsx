import type { InvoiceDetail, InvoicePayment } from '@portal/contract';
import { formatDate, INVOICE_PAYMENT_LABELS, paperFileName } from '@portal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { Divided, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Section } from '@/ui/section';
import { DownloadButton } from '../../documents/download';

interface HistoryProps {
  invoice: InvoiceDetail;
  actionFor?(payment: InvoicePayment): ReactNode;
}

export function History({ invoice, actionFor }: HistoryProps): ReactNode {
  const { id: invoiceId, payments, creditNotes } = invoice;
  return (
    <>
      {payments.length > 0 && (
        <Section title="Payments">
          <Divided items={payments}>
            {(payment) => (
              <ListRow
                title={INVOICE_PAYMENT_LABELS[payment.method]}
                // A card payment's reference is the gateway's own id.
                subtitle={[formatDate(payment.paidOn), payment.method !== 'card' && payment.reference]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={
                  <Money strong colour={payment.reversedAt ? 'muted' : 'text'} amount={payment.amountPence} />
                }
                action={!payment.reversedAt && actionFor?.(payment)}
              >
                {payment.reversedAt !== null && (
                  <Row style={{ marginTop: 4 }}>
                    <Badge tone="muted" icon="undo" label="Reversed" />
                  </Row>
                )}
              </ListRow>
            )}
          </Divided>
        </Section>
      )}
      {creditNotes.length > 0 && (
        <Section title="Credit notes">
          <Divided items={creditNotes}>
            {({ id: creditNoteId, number, issueDate, reason, totalPence }) => (
              <ListRow
                title={number}
                subtitle={`${formatDate(issueDate)}\n${reason}`}
                trailing={<Money strong amount={totalPence} />}
                action={
                  <DownloadButton
                    kind="plain"
                    label="PDF"
                    fullLabel={`PDF of ${number}`}
                    route="getCreditNotePdf"
                    input={{ params: { invoiceId, creditNoteId } }}
                    fileName={paperFileName(number)}
                  />
                }
              />
            )}
          </Divided>
        </Section>
      )}
    </>
  );
}
