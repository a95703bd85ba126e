import { paperFileName } from '@portal/domain';
import type { ReactNode } from 'react';
import type { Read } from '@/state/requests';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { DownloadButton } from '../../documents/download';
import type { KnownInvoice } from '../use-invoices';
import { Particulars } from './particulars';

interface InvoiceScreenProps {
  invoice: Read<KnownInvoice>;
  listHref: string;
  children(invoice: KnownInvoice): ReactNode;
}

/** The frame that a client's view of an invoice and the staff's have in common. */
export function InvoiceScreen({ invoice, listHref, children }: InvoiceScreenProps): ReactNode {
  const { data, error, retry } = invoice;
  const pdf = data && (
    <DownloadButton
      label="PDF"
      fullLabel={`PDF of ${data.number}`}
      route="getInvoicePdf"
      input={{ params: { invoiceId: data.id } }}
      fileName={paperFileName(data.number)}
    />
  );
  return (
    <Screen
      title={data?.number ?? 'Invoice'}
      subtitle={data?.entityName}
      back={{ label: 'Invoices', href: listHref }}
      actions={pdf}
      maxWidth={760}
    >
      <Loaded from={invoice}>
        {(known) => (
          <Column key={known.id} gap={24}>
            {children(known)}
            <Particulars invoice={known} />
            {!known.detail && error && (
              <Column gap={8}>
                <Notice tone="warning" icon="offline" title="Its payments and addresses didn’t load">
                  {error.message}
                </Notice>
                <Button label="Retry" icon="retry" onPress={retry} />
              </Column>
            )}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
