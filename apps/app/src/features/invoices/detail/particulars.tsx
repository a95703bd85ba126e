import { formatDate, formatVatNumber, pence } from '@portal/domain';
import type { ReactNode } from 'react';
import { Column, Divider, Row } from '@/ui/layout';
import { Facts, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { LineItems, Sum, Totals } from '../priced-lines';
import type { KnownInvoice } from '../use-invoices';

export function Charges({ invoice }: { invoice: KnownInvoice }): ReactNode {
  const { paidPence, creditedPence, balancePence, refundDuePence, detail } = invoice;
  return (
    <Section title="What it is for">
      <LineItems lines={invoice.lines} />
      <Divider />
      <Column padding={16}>
        <Totals priced={invoice}>
          {creditedPence > 0 && <Sum label="Credited" amount={pence(-creditedPence)} />}
          {paidPence > 0 && <Sum label="Payments" amount={pence(-paidPence)} />}
          {refundDuePence > 0 && <Sum label="To be refunded" amount={refundDuePence} isMain />}
          {refundDuePence === 0 && paidPence + creditedPence > 0 && (
            <Sum label="Balance" amount={balancePence} isMain />
          )}
        </Totals>
      </Column>
      {Boolean(detail?.note) && (
        <>
          <Divider />
          <Text size="small" selectable style={{ padding: 16 }}>
            {detail?.note}
          </Text>
        </>
      )}
    </Section>
  );
}

export function Party({ label, name, address }: { label: string; name: string; address: string }): ReactNode {
  return (
    <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 }}>
      <Text size="small" colour="muted">
        {label}
      </Text>
      <Text size="small" strong selectable>
        {name}
      </Text>
      <Text size="small" selectable>
        {address}
      </Text>
    </Column>
  );
}

export function Particulars({ invoice }: { invoice: KnownInvoice }): ReactNode {
  const { issueDate, taxPoint, dueDate, detail } = invoice;
  const vatNumber = detail?.supplier.vatNumber;
  return (
    <Section title="Details">
      <Facts
        facts={{
          Issued: formatDate(issueDate),
          'Tax point': taxPoint !== issueDate && formatDate(taxPoint),
          Due: formatDate(dueDate),
          'Firm’s VAT number': vatNumber && formatVatNumber(vatNumber),
        }}
      />
      {detail && (
        <>
          <Divider />
          <Row wrap align="flex-start" gap={16} padding={16}>
            <Party label="From" name={detail.supplier.name} address={detail.supplier.address} />
            <Party label="To" {...detail.customer} />
          </Row>
        </>
      )}
    </Section>
  );
}
