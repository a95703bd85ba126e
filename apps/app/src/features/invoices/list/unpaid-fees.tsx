import { formatDate } from '@portal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { IconTile } from '@/ui/icon-tile';
import { Divided, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Section } from '@/ui/section';
import { InvoiceBadge } from '../standing-badge';
import { useAccount, useInvoices } from '../use-invoices';

/** What a client owes the firm, for all their companies and Personal together. */
export function UnpaidFees(): ReactNode {
  const { data: invoices, hasMore, loadMore } = useInvoices(undefined, { tab: 'unpaid' });
  const today = useAccount(undefined)?.today;
  if (!today || !invoices?.length) return null;
  return (
    <Section
      title="Your accountant’s fees"
      action={hasMore && <Button kind="plain" label="Show more" onPress={loadMore} />}
    >
      <Divided items={invoices}>
        {(invoice) => (
          <ListRow
            href={`/invoices/${invoice.id}`}
            title={`Invoice ${invoice.number}`}
            subtitle={`${invoice.entityName} · Due ${formatDate(invoice.dueDate, today)}`}
            leading={<IconTile icon="invoice" tone="accent" />}
          >
            <Row justify="space-between" wrap style={{ marginTop: 4 }}>
              <InvoiceBadge invoice={invoice} today={today} />
              <Money amount={invoice.balancePence} strong />
            </Row>
          </ListRow>
        )}
      </Divided>
    </Section>
  );
}
