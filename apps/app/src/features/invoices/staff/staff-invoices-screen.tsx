import type { InvoicePage } from '@portal/contract';
import { counted, formatPence } from '@portal/domain';
import { router, useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { useAppSelector } from '@/state/store';
import { Button } from '@/ui/button';
import { Card, Divided } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { DownloadButton } from '../../documents/download';
import { FirmDetailsNeeded } from '../../firm/firm-details-needed';
import { UnsentRow } from '../../offline/unsent-row';
import { BusinessPicker } from '../../people/pickers';
import { NewInvoice } from '../editor/new-invoice';
import { useIsRoomy } from '../list/use-is-roomy';
import { useAccount } from '../use-invoices';
import { DebtView } from './debt-view';
import { ExportSheet } from './export-sheet';
import { IssuedView } from './issued-view';
import { staffInvoicesPath } from './paths';
import { RepeatingView } from './repeating-view';

const VIEWS = [
  { value: 'issued', label: 'Issued' },
  { value: 'owed', label: 'Who owes what' },
  { value: 'repeating', label: 'Repeating' },
] as const;
type View = (typeof VIEWS)[number]['value'];

function owedInWords({ count, balancePence, overduePence }: InvoicePage['owed']): string {
  if (count === 0) return 'Nothing is owed';
  const owed = `${formatPence(balancePence)} owed on ${counted(count, 'invoice')}`;
  return overduePence > 0 ? `${owed}, ${formatPence(overduePence)} overdue` : owed;
}

/** Shown above the list, so that nobody types an invoice again because it seems not to have been saved. */
function UnsentInvoices({ entityId }: { entityId: string | undefined }): ReactNode {
  const entries = useAppSelector((state) => state.outbox.entries).filter(
    (entry) => entry.name.endsWith('Invoice') && (!entityId || entry.entityId === entityId),
  );
  if (entries.length === 0) return null;
  return (
    <Card>
      <Divided items={entries}>{(entry) => <UnsentRow entry={entry} />}</Divided>
    </Card>
  );
}

/** One entity's invoices, or with no entity in the address, the whole firm's. */
export function StaffInvoicesScreen(): ReactNode {
  const { entityId } = useLocalSearchParams<{ entityId?: string }>();
  const listHref = staffInvoicesPath(entityId);
  const views = VIEWS.filter(({ value }) => !entityId || value !== 'owed');
  const inAddress = useGlobalSearchParams<{ view?: string }>().view;
  const [view, setView] = useState<View>(views.find(({ value }) => value === inAddress)?.value ?? 'issued');
  const [sheet, setSheet] = useState<'pick' | 'export' | { billedId: string }>();
  const onClose = (): void => setSheet(undefined);
  const entity = useRead('getEntity', entityId ? { params: { entityId } } : null).data;
  const firm = useRead('getFirmDetails', {}).data;
  // Read ahead, so that the editor opens at once and with no connection.
  useRead('getInvoiceDefaults', entityId ? { params: { entityId } } : null);
  const owed = useAccount(entityId)?.owed;
  const isRoomy = useIsRoomy(listHref);

  function show(chosen: View): void {
    setView(chosen);
    // Kept in the address, so that a reload or a bookmark shows the same list.
    router.setParams({ view: chosen === 'issued' ? undefined : chosen });
  }

  const actions = (
    <>
      {view === 'owed' ? (
        <DownloadButton label="Export" route="exportAgedDebt" input={{}} fileName="Who owes what.csv" />
      ) : (
        <Button icon="download" label="Export" onPress={() => setSheet('export')} />
      )}
      <Button
        kind="primary"
        icon="add"
        label="New invoice"
        isDisabled={firm?.isComplete === false}
        onPress={() => setSheet(entityId ? { billedId: entityId } : 'pick')}
      />
    </>
  );

  return (
    <Screen
      title="Invoices"
      subtitle={owed && owedInWords(owed)}
      back={entityId ? { label: entity?.name ?? 'Client', href: `/staff/entities/${entityId}` } : undefined}
      actions={actions}
      maxWidth={1600}
      hasOwnScroll
    >
      {firm?.isComplete === false && <FirmDetailsNeeded />}
      <UnsentInvoices entityId={entityId} />
      <Tabs label="Invoices" options={views} value={view} onChange={show} />
      {view === 'issued' && <IssuedView key={entityId} entityId={entityId} />}
      {view === 'owed' && <DebtView isRoomy={isRoomy} />}
      {view === 'repeating' && <RepeatingView entityId={entityId} />}
      {sheet === 'export' && <ExportSheet entityId={entityId} onClose={onClose} />}
      {sheet === 'pick' && (
        <BusinessPicker
          title="Who is it to?"
          exceptIds={[]}
          withPersonal
          onPick={({ id }) => setSheet({ billedId: id })}
          onClose={onClose}
        />
      )}
      {typeof sheet === 'object' && (
        <NewInvoice entityId={sheet.billedId} listHref={listHref} onClose={onClose} />
      )}
    </Screen>
  );
}
