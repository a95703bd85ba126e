import type { Debt, Debtor } from '@portal/contract';
import { counted, DEBT_AGE_LABELS, DEBT_AGES, type DebtAge, formatPence } from '@portal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useList, useRead } from '@/state/requests';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Money } from '@/ui/money';
import { EmptyState } from '@/ui/states';
import { type TableColumn, TableHeader, TableRow } from '@/ui/table';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { staffInvoicesPath } from './paths';

/** The older the debt, the stronger its red. */
const STRENGTHS: Record<DebtAge, number> = { notDue: 1, upTo30: 0.35, upTo60: 0.55, upTo90: 0.78, over90: 1 };

const COLUMNS: TableColumn<Debtor>[] = [
  { name: 'Client', cell: ({ entityName }) => entityName },
  ...DEBT_AGES.map((age) => ({
    name: DEBT_AGE_LABELS[age],
    width: 92,
    isFigure: true,
    cell: ({ penceByAge }: Debtor) =>
      penceByAge[age] > 0 ? (
        <Money size="small" colour={age === 'notDue' ? 'text' : 'bad'} amount={penceByAge[age]} />
      ) : (
        '–'
      ),
  })),
  {
    name: 'Total',
    width: 104,
    isFigure: true,
    cell: ({ balancePence }) => <Money size="small" strong amount={balancePence} />,
  },
];

function agesInWords({ penceByAge }: Debt): string[] {
  return DEBT_AGES.filter((age) => penceByAge[age] > 0).map(
    (age) => `${DEBT_AGE_LABELS[age]}${age === 'notDue' ? '' : ' late'}: ${formatPence(penceByAge[age])}`,
  );
}

function AgeBar({ total: { penceByAge } }: { total: Debt }): ReactNode {
  const colours = useColours();
  const paint = (age: DebtAge) => ({
    backgroundColor: age === 'notDue' ? colours.accent : colours.bad,
    opacity: STRENGTHS[age],
  });
  return (
    <Card padding={16} gap={12}>
      <Row aria-hidden gap={2} style={{ borderRadius: 4, overflow: 'hidden' }}>
        {DEBT_AGES.filter((age) => penceByAge[age] > 0).map((age) => (
          <View key={age} style={[paint(age), { flex: penceByAge[age], minWidth: 4, height: 8 }]} />
        ))}
      </Row>
      <Row wrap gap={8}>
        {DEBT_AGES.map((age) => (
          <Column key={age} style={{ minWidth: 100, width: '18%' }}>
            <Row gap={4}>
              <View style={[paint(age), { width: 8, height: 8, borderRadius: 2 }]} />
              <Text size="caption" colour="muted">
                {DEBT_AGE_LABELS[age]}
              </Text>
            </Row>
            <Money size="small" strong amount={penceByAge[age]} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

/** Who owes what, by days past the due date. */
export function DebtView({ isRoomy }: { isRoomy: boolean }): ReactNode {
  const debtors = useList('getAgedDebt', { query: {} });
  const total = useRead('getAgedDebt', { query: { limit: 1 } }).data?.total;
  return (
    <>
      {total && total.balancePence > 0 && <AgeBar total={total} />}
      <LongList
        list={{ ...debtors, data: debtors.data?.map((debtor) => ({ ...debtor, id: debtor.entityId })) }}
        header={isRoomy && <TableHeader columns={COLUMNS} />}
        searchKey=""
        empty={
          <EmptyState
            icon="done"
            tone="good"
            title="Nobody owes anything"
            message="Every invoice is settled."
          />
        }
      >
        {(debtor) => {
          const { entityId, entityName, balancePence, invoiceCount } = debtor;
          const href = staffInvoicesPath(entityId);
          const ages = agesInWords(debtor);
          return isRoomy ? (
            <TableRow
              columns={COLUMNS}
              item={debtor}
              href={href}
              aria-label={[entityName, ...ages, `Total: ${formatPence(balancePence)}`].join('. ')}
            />
          ) : (
            <ListRow
              href={href}
              title={entityName}
              subtitle={ages.join('\n')}
              trailing={
                <Column align="flex-end">
                  <Money strong amount={balancePence} />
                  <Text size="caption" colour="muted">
                    {counted(invoiceCount, 'invoice')}
                  </Text>
                </Column>
              }
            />
          );
        }}
      </LongList>
    </>
  );
}
