import type { AuditRecord } from '@portal/contract';
import { describeAuditAction } from '@portal/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useList, useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { SelectButton } from '@/ui/select';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { DownloadButton } from '../documents/download';
import { londonMoment } from '../letters/wording';
import { BusinessPicker, PersonPicker } from '../people/pickers';

function LogRow({ record }: { record: AuditRecord }): ReactNode {
  const { isWide } = useWidth();
  const [when, who] = [londonMoment(record.at), record.actorName ?? 'The portal'];
  return (
    <Row align="flex-start" gap={16} style={{ paddingHorizontal: 16, paddingVertical: 10 }}>
      {isWide && (
        <Text size="small" colour="muted" figure style={{ width: 160 }}>
          {when}
        </Text>
      )}
      <Column flex={1}>
        <Text size="small" strong>
          {describeAuditAction(record.action)}
        </Text>
        {record.about && <Text size="small">{record.about}</Text>}
        {!isWide && <Text size="caption" colour="muted">{`${who}, ${when}`}</Text>}
      </Column>
      {isWide && (
        <Text size="small" colour="muted" style={{ width: 180 }}>
          {who}
        </Text>
      )}
    </Row>
  );
}

export function AuditLogScreen(): ReactNode {
  const inAddress = useLocalSearchParams<{ personId?: string; entityId?: string }>();
  const query = { personId: inAddress.personId || undefined, entityId: inAddress.entityId || undefined };
  const { personId, entityId } = query;
  const person = useRead('getPerson', personId ? { params: { userId: personId } } : null).data;
  const entity = useRead('getEntity', entityId ? { params: { entityId } } : null).data;
  const [picking, setPicking] = useState<'person' | 'entity'>();
  const picker = { exceptIds: [], onClose: () => setPicking(undefined) };

  return (
    <Screen
      title="Audit log"
      subtitle="Who did what, in London time"
      actions={
        <DownloadButton
          label="Export CSV"
          route="exportAuditLog"
          input={{ query }}
          fileName="Audit log.csv"
        />
      }
      hasOwnScroll
    >
      <Row wrap gap={8}>
        <SelectButton
          label="Person"
          shown={person?.name ?? 'Everyone'}
          filter={personId ? 'on' : 'off'}
          onPress={() => setPicking('person')}
        />
        <SelectButton
          label="Client"
          shown={entity?.name ?? 'All clients'}
          filter={entityId ? 'on' : 'off'}
          onPress={() => setPicking('entity')}
        />
        {(personId ?? entityId) && (
          <Button
            kind="plain"
            label="Show all"
            onPress={() => router.setParams({ personId: undefined, entityId: undefined })}
          />
        )}
      </Row>
      <LongList
        list={useList('listAuditLog', { query })}
        empty={
          <EmptyState
            icon="search"
            title="Nothing matches"
            message="Try another person or client, or show all."
          />
        }
        hasPlainRows
        searchKey={`${personId} ${entityId}`}
      >
        {(record) => <LogRow record={record} />}
      </LongList>
      {picking === 'person' && (
        <PersonPicker
          {...picker}
          title="Choose a person"
          onPick={({ id }) => router.setParams({ personId: id })}
        />
      )}
      {picking === 'entity' && (
        <BusinessPicker
          {...picker}
          withPersonal
          title="Choose a client"
          onPick={({ id }) => router.setParams({ entityId: id })}
        />
      )}
    </Screen>
  );
}
