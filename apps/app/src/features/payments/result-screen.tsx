import type { Checkout } from '@portal/contract';
import { formatPence } from '@portal/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { checkoutBrowser } from '@/platform/checkout-browser';
import { Button } from '@/ui/button';
import { Card, Column, Divider } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Facts } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { useFollowEntity } from '../switcher/follow-entity';
import { CheckoutButtons } from './checkout-buttons';
import { checkoutWords } from './checkout-words';
import { useCheckoutActions } from './use-checkout-actions';
import { useFreshCheckout } from './use-fresh-checkout';

function Result({ checkout }: { checkout: Checkout }): ReactNode {
  const { invoiceId, invoiceStatus, stage, amountPence } = checkout;
  const actions = useCheckoutActions(invoiceId, stage);
  const isOpen = invoiceStatus === 'processing' && stage === 'open';
  const canTryAgain = invoiceStatus === 'unpaid' && ['cancelled', 'expired', 'failed'].includes(stage);
  const amount = amountPence ? formatPence(amountPence) : '';

  useEffect(() => {
    if (invoiceStatus !== 'processing') checkoutBrowser.close();
  }, [invoiceStatus]);

  return (
    <>
      <Card>
        <Column aria-live="polite">
          <EmptyState {...checkoutWords(checkout)} />
        </Column>
        <Divider />
        <Facts facts={{ For: checkout.entityName, Invoice: checkout.invoiceNumber, Amount: amount }} />
      </Card>
      <Column gap={8}>
        {isOpen && <CheckoutButtons actions={actions} payLabel={`Continue paying ${amount}`} canCancel />}
        {canTryAgain && <CheckoutButtons actions={actions} payLabel="Try again" />}
        {!isOpen && (
          <Button
            kind={invoiceStatus === 'paid' ? 'primary' : 'secondary'}
            label="View invoice"
            onPress={() => router.dismissTo(`/invoices/${invoiceId}`)}
          />
        )}
      </Column>
    </>
  );
}

/** Where checkout leads. It knows nothing of how the browser was left, and shows what the server says. */
export function PaymentResultScreen(): ReactNode {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const checkout = useFreshCheckout(invoiceId);
  useFollowEntity(checkout.data?.entityId, '/invoices');
  return (
    <Screen title="Payment" back={{ label: 'Invoices', href: '/invoices' }} maxWidth={600}>
      <Loaded from={checkout}>{(data) => <Result checkout={data} />}</Loaded>
    </Screen>
  );
}
