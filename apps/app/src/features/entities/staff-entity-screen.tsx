import type { Entity } from '@portal/contract';
import { filesAtCompaniesHouse, isFlaggedStatus } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { useWidth } from '@/ui/theme';
import { TwoColumns } from '@/ui/two-columns';
import { EndEngagement, EndedEngagement } from '../leavers/engagement';
import { ThreadsSection } from '../messages/threads-section';
import { MarkDone } from '../obligations/mark-done';
import { AddObligation } from '../obligations/obligation-forms';
import { TaskLists } from '../obligations/task-lists';
import { useDashboard } from '../obligations/use-dashboard';
import { EntityRequests } from '../requests/entity-requests';
import { EntityFacts, kindName } from './entity-facts';
import { EditEntity } from './entity-forms';
import { EntityButtons, EntityTiles } from './entity-links';
import { EntityAccountant, EntityClients } from './entity-people';
import { EntityServices } from './entity-services';

function Deadlines({ entity }: { entity: Entity }): ReactNode {
  const { isWide } = useWidth();
  const dashboard = useDashboard(entity.id);
  const advice = filesAtCompaniesHouse(entity.kind)
    ? 'Give its year end and last filings under Details and turn on its services, and its deadlines appear by themselves.'
    : 'Turn on its services, and its deadlines appear by themselves.';
  return (
    <Loaded from={dashboard}>
      {({ obligations, today }) =>
        obligations.length === 0 ? (
          <Section title="To do">
            {entity.endedOn ? (
              <EmptyState
                icon="calendar"
                title="No deadlines"
                message="They stopped when the engagement ended."
              />
            ) : (
              <EmptyState icon="calendar" title="No deadlines yet" message={advice} />
            )}
          </Section>
        ) : (
          <TaskLists
            obligations={obligations}
            today={today}
            pathPrefix="/staff/obligations/"
            isRoomy={false}
            actionFor={(obligation) => isWide && <MarkDone obligation={obligation} today={today} isInList />}
          />
        )
      }
    </Loaded>
  );
}

export function StaffEntityScreen(): ReactNode {
  const { entityId } = useLocalSearchParams<{ entityId: string }>();
  const entity = useRead('getEntity', { params: { entityId } });
  const { isWide } = useWidth();
  const [sheet, setSheet] = useState<'add' | 'edit'>();
  const close = (): void => setSheet(undefined);
  return (
    <Screen
      title={entity.data?.name ?? 'Client'}
      subtitle={entity.data && kindName(entity.data)}
      back={{ label: 'Clients', href: '/staff/clients' }}
      actions={
        entity.data && (
          <>
            {isWide && <EntityButtons entityId={entityId} />}
            {!entity.data.endedOn && (
              <Button
                kind="primary"
                icon="add"
                label={isWide ? 'Add a deadline' : 'Deadline'}
                fullLabel="Add a deadline"
                onPress={() => setSheet('add')}
              />
            )}
          </>
        )
      }
    >
      <Loaded from={entity} key={entityId}>
        {(data) => (
          <>
            {!isWide && <EntityTiles entityId={entityId} />}
            <EndedEngagement entity={data} />
            {isFlaggedStatus(data.registerStatus) && (
              <Notice
                tone="warning"
                icon="flag"
                title={`Companies House lists this as “${data.registerStatus}”`}
              >
                Check whether its deadlines still apply.
              </Notice>
            )}
            <TwoColumns
              main={
                <>
                  <EntityRequests entity={data} />
                  <Deadlines entity={data} />
                </>
              }
              aside={
                <>
                  <Section
                    title="Details"
                    action={
                      <Button
                        kind="plain"
                        icon="edit"
                        label="Edit"
                        fullLabel="Edit details"
                        onPress={() => setSheet('edit')}
                      />
                    }
                  >
                    <EntityFacts entity={data} />
                  </Section>
                  <EntityServices entity={data} isForStaff />
                  <ThreadsSection entityId={entityId} />
                  <EntityClients entity={data} />
                  <EntityAccountant entity={data} />
                  <EndEngagement entity={data} />
                </>
              }
            />
            {sheet === 'add' && <AddObligation entityId={entityId} onClose={close} />}
            {sheet === 'edit' && <EditEntity entity={data} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
