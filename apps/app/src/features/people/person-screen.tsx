import type { EntitySummary, Invitation, Person } from '@portal/contract';
import { ENTITY_KIND_NAMES, formatDayOf, isStaff, ROLE_NAMES } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useList, useRead, useWrite } from '@/state/requests';
import { useIdentity, useIsAdmin } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Card, Divided, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Facts, Section, SectionNote } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { RestoreAccess } from '../account/restore-access';
import { PersonTwoFactor } from '../account/two-factor/person-two-factor';
import { PersonIdCheck } from '../id-checks/person-id-check';
import { LeftNotice, StaffStandingButton } from '../leavers/staff-standing';
import { SentLog } from '../notifications/sent-log';
import { EditPerson } from './edit-person';
import { InvitationSent } from './invitation-sent';
import { UnlinkButton, useLink } from './links';
import { BusinessPicker } from './pickers';

function AdminActions({ person }: { person: Person }): ReactNode {
  const renew = useWrite('renewInvitation');
  const { run, isBusy } = useAction();
  const [isEditing, setIsEditing] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);
  const isOwnPage = useIdentity().userId === person.id;
  const [invitation, setInvitation] = useState<Invitation>();

  async function inviteAgain(): Promise<void> {
    setInvitation(await renew({ params: { userId: person.id } }));
  }

  return (
    <Row wrap gap={8}>
      {!person.hasJoined && !person.leftAt && (
        <Button
          kind="primary"
          icon="mail"
          label={person.awaitsInvitation ? 'Invite' : 'Invite again'}
          isBusy={isBusy}
          onPress={() => run(inviteAgain)}
        />
      )}
      <Button icon="edit" label="Edit" onPress={() => setIsEditing(true)} />
      {person.hasJoined && !person.leftAt && !isOwnPage && (
        <Button icon="lock" label="Restore access" onPress={() => setIsRestoring(true)} />
      )}
      {isStaff(person.role) && <StaffStandingButton person={person} />}
      {isEditing && <EditPerson person={person} onClose={() => setIsEditing(false)} />}
      {isRestoring && (
        <RestoreAccess person={person} onInvited={setInvitation} onClose={() => setIsRestoring(false)} />
      )}
      {invitation && <InvitationSent invitation={invitation} onClose={() => setInvitation(undefined)} />}
    </Row>
  );
}

function TheirEntities({ person }: { person: Person }): ReactNode {
  const entities = useList('listEntities', { query: { personId: person.id, limit: 50 } });
  const canUnlink = useIsAdmin() && person.role === 'client';
  const canLink = canUnlink && !person.isDeleted;
  const seen = person.isDeleted ? 'Was linked to' : 'Can see';
  const link = useLink();
  const [isPicking, setIsPicking] = useState(false);

  const row = (entity: EntitySummary): ReactNode => (
    <ListRow
      href={`/staff/entities/${entity.id}`}
      title={entity.name}
      subtitle={ENTITY_KIND_NAMES[entity.kind]}
      action={canUnlink && entity.kind !== 'personal' && <UnlinkButton client={person} entity={entity} />}
    />
  );

  return (
    <Section
      title={person.role === 'client' ? seen : 'Looks after'}
      action={
        canLink && (
          <Button kind="plain" icon="link" label="Link a business" onPress={() => setIsPicking(true)} />
        )
      }
    >
      <Loaded from={entities}>
        {(items) =>
          items.length > 0 ? (
            <Divided items={items}>{row}</Divided>
          ) : (
            <SectionNote>No clients are assigned to them.</SectionNote>
          )
        }
      </Loaded>
      {entities.hasMore && <Button kind="plain" label="Show more" onPress={entities.loadMore} />}
      {isPicking && (
        <BusinessPicker
          title="Link a business"
          exceptIds={entities.data?.map(({ id }) => id) ?? []}
          onPick={(entity) => link(person, entity)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

export function PersonScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const person = useRead('getPerson', { params: { userId } });
  const isAdmin = useIsAdmin();
  return (
    <Screen
      title={person.data?.name ?? 'Person'}
      back={{ label: 'People', href: '/staff/people' }}
      maxWidth={720}
    >
      <Loaded from={person} key={userId}>
        {(data) => (
          <>
            <LeftNotice person={data} />
            {isAdmin && !data.isDeleted && <AdminActions person={data} />}
            <Card>
              <Facts
                facts={{
                  'E-mail': data.email,
                  Role: ROLE_NAMES[data.role],
                  Status:
                    !data.leftAt &&
                    (data.hasJoined
                      ? 'Joined'
                      : data.awaitsInvitation
                        ? 'Not invited yet'
                        : 'Invited, not joined yet'),
                  Added: formatDayOf(data.createdAt),
                }}
              />
            </Card>
            {data.role === 'client' && <PersonIdCheck userId={data.id} />}
            {!data.isDeleted && <PersonTwoFactor person={data} />}
            <TheirEntities person={data} />
            <SentLog userId={data.id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
