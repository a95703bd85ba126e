import type { InvoiceDetail } from '@portal/contract';
import { formatPence, linesLeftToCredit } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { CreditNoteSheet } from '../corrections/credit-note-sheet';
import { RefundSheet, TransferSheet } from '../corrections/payment-sheets';
import { ReversePayment } from '../corrections/reverse-payment';
import { VoidSheet } from '../corrections/void-sheet';
import { NewInvoice } from '../editor/new-invoice';
import { staffInvoicesPath } from '../staff/paths';
import { useInvoice } from '../use-invoices';
import { History } from './history';
import { InvoiceScreen } from './invoice-screen';
import { Charges } from './particulars';
import { Summary } from './summary';

function Actions({ invoice, listHref }: { invoice: InvoiceDetail; listHref: string }): ReactNode {
  const [sheet, setSheet] = useState<'transfer' | 'refund' | 'credit' | 'void' | 'copy'>();
  const onClose = (): void => setSheet(undefined);
  const { status, balancePence, refundDuePence, entityId } = invoice;
  const isVoid = status === 'void';
  return (
    <>
      {status === 'processing' && (
        <Notice tone="warning" icon="clock">
          The client has started a card payment. Any change made here closes their checkout first.
        </Notice>
      )}
      {refundDuePence > 0 && (
        <Notice tone="warning" title={`${formatPence(refundDuePence)} is owed back to the client`}>
          Send it from your bank or the card gateway, then record it here.
        </Notice>
      )}
      <Row wrap gap={8}>
        {balancePence > 0 && (
          <Button kind="primary" icon="bank" label="Record a transfer" onPress={() => setSheet('transfer')} />
        )}
        {refundDuePence > 0 && (
          <Button kind="primary" icon="undo" label="Record a refund" onPress={() => setSheet('refund')} />
        )}
        {!isVoid && linesLeftToCredit(invoice).length > 0 && (
          <Button label="Credit note" onPress={() => setSheet('credit')} />
        )}
        {!isVoid && <Button label="Void" onPress={() => setSheet('void')} />}
        <Button label="Copy" fullLabel="Copy to a new invoice" onPress={() => setSheet('copy')} />
      </Row>
      {sheet === 'transfer' && <TransferSheet invoice={invoice} onClose={onClose} />}
      {sheet === 'refund' && <RefundSheet invoice={invoice} onClose={onClose} />}
      {sheet === 'credit' && <CreditNoteSheet invoice={invoice} onClose={onClose} />}
      {sheet === 'void' && <VoidSheet invoice={invoice} onClose={onClose} />}
      {sheet === 'copy' && (
        <NewInvoice entityId={entityId} copyOf={invoice} listHref={listHref} onClose={onClose} />
      )}
    </>
  );
}

export function StaffInvoiceScreen(): ReactNode {
  const { invoiceId, entityId } = useLocalSearchParams<{ invoiceId: string; entityId?: string }>();
  const listHref = staffInvoicesPath(entityId);
  return (
    <InvoiceScreen invoice={useInvoice(invoiceId)} listHref={listHref}>
      {(invoice) => {
        const { detail } = invoice;
        return (
          <>
            <Summary invoice={invoice}>{detail && <Actions invoice={detail} listHref={listHref} />}</Summary>
            {detail && (
              <History
                invoice={detail}
                actionFor={(payment) => <ReversePayment invoice={detail} payment={payment} />}
              />
            )}
            <Charges invoice={invoice} />
          </>
        );
      }}
    </InvoiceScreen>
  );
}
