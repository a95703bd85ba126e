import { formatPence } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/ui/notice';
import { useFollowEntity } from '../../switcher/follow-entity';
import { useInvoice } from '../use-invoices';
import { BankDetails } from './bank-details';
import { History } from './history';
import { InvoiceScreen } from './invoice-screen';
import { Charges } from './particulars';
import { Summary } from './summary';

export function ClientInvoiceScreen(): ReactNode {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const read = useInvoice(invoiceId);
  useFollowEntity(read.data?.entityId, '/invoices');
  return (
    <InvoiceScreen invoice={read} listHref="/invoices">
      {(invoice) => {
        const { detail, status, refundDuePence, bankAccount } = invoice;
        return (
          <>
            <Summary invoice={invoice}>
              {refundDuePence > 0 && (
                <Notice tone="accent">{`You have paid ${formatPence(refundDuePence)} more than is owed. Ask your accountant about a refund.`}</Notice>
              )}
            </Summary>
            <Charges invoice={invoice} />
            {/* Not while a card payment is under way, when a transfer would pay it twice. */}
            {status === 'unpaid' && bankAccount && <BankDetails account={bankAccount} invoice={invoice} />}
            {detail && <History invoice={detail} />}
          </>
        );
      }}
    </InvoiceScreen>
  );
}
