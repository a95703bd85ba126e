import type { InvoiceDetail, InvoicePayment } from '@portal/contract';
import { formatDate, formatPence, type InvoicePaymentMethod } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/sheet';

const WORDING: Record<InvoicePaymentMethod, { noun: string; advice: string }> = {
  bank_transfer: {
    noun: 'transfer',
    advice: 'Do this if it was recorded in error, or the bank sent it back.',
  },
  card: {
    noun: 'card payment',
    advice: 'Do this only after the gateway has refunded it, or a dispute was lost.',
  },
  refund: { noun: 'refund', advice: 'Do this if it was recorded in error.' },
};

export function ReversePayment({
  invoice,
  payment,
}: {
  invoice: InvoiceDetail;
  payment: InvoicePayment;
}): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const reverse = useWrite('reversePayment');
  const { run, isBusy } = useAction();
  const toast = useToast();
  const { noun, advice } = WORDING[payment.method];
  const named = `the ${noun} of ${formatPence(payment.amountPence)}`;

  async function reverseIt(): Promise<void> {
    await reverse({ params: { invoiceId: invoice.id, paymentId: payment.id } });
    toast(`Reversed ${named}`);
  }

  return (
    <>
      <Button
        kind="plain"
        label="Reverse"
        fullLabel={`Reverse ${named}`}
        isBusy={isBusy}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirm
          title={`Reverse ${named}?`}
          message={`Dated ${formatDate(payment.paidOn)}, it will no longer count towards ${invoice.number}. No money moves. ${advice}`}
          confirmLabel={`Reverse ${noun}`}
          onConfirm={() => run(reverseIt)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
