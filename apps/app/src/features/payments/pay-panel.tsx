import type { Invoice } from '@portal/contract';
import { formatPence, whyNotByCard } from '@portal/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Badge } from '@/ui/badge';
import { Card, Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { CheckoutButtons } from './checkout-buttons';
import { checkoutWords } from './checkout-words';
import { useCheckoutActions } from './use-checkout-actions';

type Payable = Pick<Invoice, 'id' | 'entityName' | 'status' | 'balancePence'>;

/** Paying by card or wallet. Nothing for a settled invoice, or where the firm takes no cards. */
export function PayPanel({ invoice }: { invoice: Payable }): ReactNode {
  const { id: invoiceId, status } = invoice;
  const isProcessing = status === 'processing';
  const card = useRead('getPaymentOptions', {}).data?.card;
  const checkout = useRead('getCheckout', isProcessing ? { params: { invoiceId } } : null).data;
  const actions = useCheckoutActions(invoiceId, status);
  if (!isProcessing && !(status === 'unpaid' && card)) return null;

  // The two reads arrive apart, so the checkout counts only while it agrees with the invoice.
  const live = isProcessing && checkout?.invoiceStatus === 'processing' ? checkout : undefined;
  const amount = formatPence(invoice.balancePence);
  const { title, message } = isProcessing
    ? checkoutWords(live ?? { invoiceStatus: status, stage: 'open', amountPence: null, wasDeclined: false })
    : { title: 'Pay by card or wallet', message: `You are paying for ${invoice.entityName}.` };

  return (
    <Card padding={20} gap={12}>
      <Column gap={4}>
        <Row wrap justify="space-between" gap={4}>
          <Heading level={2}>{title}</Heading>
          {card === 'test' && <Badge tone="warning" label="Test mode" />}
        </Row>
        <Text size="small" colour="muted">
          {message}
        </Text>
      </Column>
      {!isProcessing && (
        <CheckoutButtons
          actions={actions}
          payLabel={`Pay ${amount}`}
          obstacle={whyNotByCard(invoice.balancePence)}
        />
      )}
      {isProcessing && (live?.stage ?? 'open') === 'open' && (
        <CheckoutButtons actions={actions} payLabel={`Continue paying ${amount}`} canCancel />
      )}
    </Card>
  );
}
