import {
  formatPence,
  type InvoiceLine,
  type Pence,
  type PricedLines,
  VAT_RATE_LABELS,
  type VatBand,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divided, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';

function vatWords({ vatRate }: Pick<VatBand, 'vatRate'>): string | null {
  const label = vatRate && VAT_RATE_LABELS[vatRate];
  return label?.endsWith('%') ? `VAT ${label}` : label;
}

function workings(line: InvoiceLine): string {
  const times =
    line.quantity !== 1 && `${line.quantity.toLocaleString('en-GB')} × ${formatPence(line.unitPricePence)}`;
  return [times, vatWords(line)].filter(Boolean).join(' · ');
}

export function LineItems({ lines }: Pick<PricedLines, 'lines'>): ReactNode {
  return (
    <Divided items={lines.map((line, index) => ({ ...line, id: String(index) }))}>
      {(line) => (
        <Row align="flex-start" style={styles.line}>
          <Column flex={1}>
            <Text size="small" selectable>
              {line.desc}
            </Text>
            {workings(line) !== '' && (
              <Text size="caption" colour="muted" figure>
                {workings(line)}
              </Text>
            )}
          </Column>
          <Money size="small" amount={line.amountPence} />
        </Row>
      )}
    </Divided>
  );
}

export function Sum({
  label,
  amount,
  isMain,
}: {
  label: string;
  amount: Pence;
  isMain?: boolean;
}): ReactNode {
  const size = isMain ? 'body' : 'small';
  return (
    <Row justify="space-between" align="flex-start">
      <Text size={size} strong={isMain} colour={isMain ? 'text' : 'muted'}>
        {label}
      </Text>
      <Money size={size} strong={isMain} amount={amount} />
    </Row>
  );
}

/** The net, each rate's VAT and the total. A firm that is not VAT registered shows only the total. */
export function Totals({
  priced,
  children,
}: {
  priced: Omit<PricedLines, 'lines'>;
  children?: ReactNode;
}): ReactNode {
  const bands = priced.vatBands.filter(({ vatRate }) => vatRate !== null);
  return (
    <Column gap={4}>
      {bands.length > 0 && <Sum label="Before VAT" amount={priced.netPence} />}
      {bands.map((band) => (
        <Sum
          key={band.vatRate}
          label={
            bands.length > 1 ? `${vatWords(band)} on ${formatPence(band.netPence)}` : `${vatWords(band)}`
          }
          amount={band.vatPence}
        />
      ))}
      <Sum label="Total" amount={priced.totalPence} isMain />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 16, paddingVertical: 12 } });
