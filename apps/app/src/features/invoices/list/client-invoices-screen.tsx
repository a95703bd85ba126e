import type { EntitySummary, Invoice, InvoicePage } from '@portal/contract';
import { counted, formatPence } from '@portal/domain';
import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { RADIUS, useColours } from '@/ui/theme';
import { ownName, useCurrentEntity } from '../../switcher/current-entity';
import { useAccount, useInvoices } from '../use-invoices';
import { InvoiceRows } from './invoice-rows';

const EMPTY = {
  unpaid: {
    icon: 'done',
    tone: 'good',
    title: 'Nothing to pay',
    message: 'New invoices from your accountant appear here.',
  },
  paid: {
    icon: 'invoice',
    title: 'No paid invoices yet',
    message: 'Once you pay an invoice, it is kept here.',
  },
} as const;

function Owed({ owed: { count, balancePence, overduePence } }: Pick<InvoicePage, 'owed'>): ReactNode {
  const backgroundColor = useColours().brand;
  if (count === 0) return null;
  return (
    <Column padding={20} gap={4} style={{ backgroundColor, borderRadius: RADIUS.card }}>
      <Text size="small" strong colour="onBrandMuted">{`To pay, on ${counted(count, 'invoice')}`}</Text>
      <Row wrap justify="space-between" style={{ rowGap: 4 }}>
        <Money size="display" strong colour="onBrand" amount={balancePence} />
        {overduePence > 0 && (
          <Row gap={4}>
            <Icon name="alert" colour="onBrandBad" size={16} />
            <Text size="small" strong figure colour="onBrandBad">
              {overduePence === balancePence ? 'Overdue' : `${formatPence(overduePence)} overdue`}
            </Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}

/** "Nothing to pay" would mislead someone whose other company owes. */
function NoneUnpaid({ entity, onShowAll }: { entity: EntitySummary; onShowAll(): void }): ReactNode {
  const owed = useAccount(undefined)?.owed;
  if (!owed?.count) return <EmptyState {...EMPTY.unpaid} />;
  return (
    <EmptyState
      icon="invoice"
      title={`${formatPence(owed.balancePence)} to pay elsewhere`}
      message={`${ownName(entity)} has no unpaid invoices.`}
    >
      <Button kind="primary" label="Show all companies" onPress={onShowAll} />
    </EmptyState>
  );
}

function Invoices({ current, entities }: { current: EntitySummary; entities: EntitySummary[] }): ReactNode {
  const [tab, setTab] = useState<keyof typeof EMPTY>('unpaid');
  const [scope, setScope] = useState<'current' | 'all'>('current');
  const entityId = scope === 'current' ? current.id : undefined;
  const invoices = useInvoices(entityId, { tab });
  const { owed, today } = useAccount(entityId) ?? {};

  // Switching company leaves "All companies", unless the switch came from opening one of its invoices.
  const pathname = usePathname();
  const [shownId, setShownId] = useState(current.id);
  if (shownId !== current.id) {
    setShownId(current.id);
    const opened = invoices.data?.find(({ id }) => pathname.includes(id));
    if (opened?.entityId !== current.id) setScope('current');
  }

  function nameOf(invoice: Invoice): string {
    const entity = entities.find(({ id }) => id === invoice.entityId);
    return entity ? ownName(entity) : invoice.entityName;
  }

  const scopes = [
    { value: 'current', label: current.kind === 'personal' ? 'Personal' : 'This company' },
    { value: 'all', label: 'All companies' },
  ] as const;
  const tabs = [
    { value: 'unpaid', label: 'Unpaid', count: owed?.count },
    { value: 'paid', label: 'Paid' },
  ] as const;

  return (
    <Screen
      title="Invoices"
      actions={
        entities.length > 1 && (
          <Chips label="Invoices to" options={scopes} value={scope} onChange={setScope} />
        )
      }
      hasOwnScroll
    >
      {owed && <Owed owed={owed} />}
      <Tabs label="Invoices" options={tabs} value={tab} onChange={setTab} />
      <InvoiceRows
        invoices={invoices}
        today={today}
        listHref="/invoices"
        nameOf={entityId ? undefined : nameOf}
        searchKey={`${entityId} ${tab}`}
        empty={
          tab === 'unpaid' && entityId && entities.length > 1 ? (
            <NoneUnpaid entity={current} onShowAll={() => setScope('all')} />
          ) : (
            <EmptyState {...EMPTY[tab]} />
          )
        }
      />
    </Screen>
  );
}

export function ClientInvoicesScreen(): ReactNode {
  const entity = useCurrentEntity();
  return (
    <Loaded from={entity}>{(current) => <Invoices current={current} entities={entity.entities} />}</Loaded>
  );
}
