import type { RepeatingInvoice } from '@portal/contract';
import { formatDate, formatPence, REPEAT_INTERVAL_LABELS } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useList } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Money } from '@/ui/money';
import { Confirm } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { EditRepeating } from '../editor/edit-repeating';
import { linesInBrief } from '../wording';

function schedule({ interval, nextOn, endsOn }: RepeatingInvoice): string {
  return [
    REPEAT_INTERVAL_LABELS[interval],
    nextOn && `next ${formatDate(nextOn)}`,
    endsOn && `until ${formatDate(endsOn)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function StopSheet({ series, onClose }: { series: RepeatingInvoice; onClose(): void }): ReactNode {
  const { id, entityId, entityName, interval, totalPence } = series;
  const stop = useChange('stopRepeatingInvoice');
  const { run } = useAction();
  const wording = {
    entityId,
    label: `Stop the repeating invoice to ${entityName}`,
    done: 'Repeating invoice stopped',
  };
  return (
    <Confirm
      title="Stop this repeating invoice?"
      message={`${entityName} will get no more ${interval} invoices for ${formatPence(totalPence)}. Those already issued stay.`}
      confirmLabel="Stop repeating"
      onConfirm={() => run(() => stop({ params: { repeatingInvoiceId: id } }, wording))}
      onClose={onClose}
    />
  );
}

export function RepeatingView({ entityId }: { entityId: string | undefined }): ReactNode {
  const list = useList('listRepeatingInvoices', { query: { entityId } });
  const [sheet, setSheet] = useState<{ name: 'edit' | 'stop'; series: RepeatingInvoice }>();
  const onClose = (): void => setSheet(undefined);
  const empty = (
    <EmptyState
      icon="repeat"
      title="No repeating invoices"
      message="Start a new invoice, and choose monthly, quarterly or yearly. Each is then issued on its day."
    />
  );
  return (
    <>
      <LongList list={list} empty={empty} searchKey="">
        {(series) => (
          <ListRow
            title={entityId ? linesInBrief(series.lines) : series.entityName}
            subtitle={entityId ? undefined : linesInBrief(series.lines)}
            trailing={
              <>
                <Money strong amount={series.totalPence} />
                <Icon name="edit" colour="accent" size={16} />
              </>
            }
            onPress={() => setSheet({ name: 'edit', series })}
            action={
              <Button
                kind="plain"
                label="Stop"
                fullLabel={`Stop: ${linesInBrief(series.lines)}, ${series.entityName}`}
                onPress={() => setSheet({ name: 'stop', series })}
              />
            }
          >
            <Text size="caption" colour={series.problem ? 'bad' : 'muted'}>
              {series.problem ? `Cannot be issued. ${series.problem}` : schedule(series)}
            </Text>
          </ListRow>
        )}
      </LongList>
      {sheet?.name === 'edit' && (
        <EditRepeating
          latest={list.data?.find(({ id }) => id === sheet.series.id) ?? sheet.series}
          onClose={onClose}
        />
      )}
      {sheet?.name === 'stop' && <StopSheet series={sheet.series} onClose={onClose} />}
    </>
  );
}
