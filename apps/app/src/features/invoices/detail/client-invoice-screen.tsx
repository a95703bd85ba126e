import { formatPence } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Notice } from '@/ui/notice';
import { PayPanel } from '../../payments/pay-panel';
import { useFollowEntity } from '../../switcher/follow-entity';
import { type KnownInvoice, useInvoice } from '../use-invoices';
import { BankDetails } from './bank-details';
import { History } from './history';
import { InvoiceScreen } from './invoice-screen';
import { Charges } from './particulars';
import { Summary } from './summary';

function Payable({ invoice }: { invoice: KnownInvoice }): ReactNode {
  const { detail, status, refundDuePence, bankAccount } = invoice;
  const takesNoCards = useRead('getPaymentOptions', {}).data?.card === null;
  // Not while a card payment is under way, when a transfer would pay it twice.
  const bankDetails = status === 'unpaid' && bankAccount && (
    <BankDetails account={bankAccount} invoice={invoice} />
  );
  return (
    <>
      <Summary invoice={invoice}>
        {refundDuePence > 0 && (
          <Notice tone="accent">{`You have paid ${formatPence(refundDuePence)} more than is owed. Ask your accountant about a refund.`}</Notice>
        )}
        {status === 'unpaid' && detail?.hasBankAccountChanged && (
          <Notice tone="warning" title="The bank details on the PDF are out of date">
            Your accountant has changed them since it was issued. Check with them before you make a transfer.
          </Notice>
        )}
        {status === 'unpaid' && takesNoCards && !bankAccount && (
          <Notice tone="accent">Ask your accountant how to pay this.</Notice>
        )}
      </Summary>
      <PayPanel invoice={invoice} />
      {takesNoCards && bankDetails}
      <Charges invoice={invoice} />
      {!takesNoCards && bankDetails}
      {detail && <History invoice={detail} />}
    </>
  );
}

export function ClientInvoiceScreen(): ReactNode {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const read = useInvoice(invoiceId);
  useFollowEntity(read.data?.entityId, '/invoices');
  return (
    <InvoiceScreen invoice={read} listHref="/invoices">
      {(invoice) => <Payable invoice={invoice} />}
    </InvoiceScreen>
  );
}
