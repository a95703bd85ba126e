import type { Person } from '@portal/contract';
import { isStaff, ROLE_NAMES } from '@portal/domain';
import { memo, type ReactNode, useState } from 'react';
import { useList } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { DetailRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search-bar';
import { EmptyState } from '@/ui/states';
import { InviteEveryone } from './invite-everyone';
import { InviteForm } from './invite-form';
import { MailNotice } from './mail-notice';

const GROUPS = [
  { value: 'all', label: 'Everyone' },
  { value: 'clients', label: 'Clients' },
  { value: 'staff', label: 'Staff' },
  { value: 'left', label: 'Left' },
] as const;

function PersonBadge({ person }: { person: Person }): ReactNode {
  if (person.leftAt)
    return <Badge tone="muted" icon="cancelled" label={person.isDeleted ? 'Deleted' : 'Deactivated'} />;
  if (person.awaitsInvitation) return <Badge tone="muted" icon="mail" label="Not invited" />;
  if (!person.hasJoined) return <Badge tone="warning" icon="mail" label="Invited" />;
  return isStaff(person.role) && <Badge tone="muted" label={ROLE_NAMES[person.role]} />;
}

const PersonRow = memo(function PersonRow({ person }: { person: Person }): ReactNode {
  const href = `/staff/people/${person.id}`;
  return (
    <DetailRow
      href={href}
      title={person.name}
      subtitle={person.email}
      leading={<Avatar name={person.name} isPerson />}
      trailing={<PersonBadge person={person} />}
    />
  );
});

export const PeopleScreen = memo(function PeopleScreen(): ReactNode {
  const isAdmin = useIsAdmin();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<(typeof GROUPS)[number]['value']>('all');
  const [isInviting, setIsInviting] = useState(false);
  const people = useList('listPeople', { query: { search, group: group === 'all' ? undefined : group } });

  const empty = search ? (
    <EmptyState icon="search" title="Nobody matches" message="Try part of a name or an e-mail address." />
  ) : (
    <EmptyState
      icon="people"
      title={group === 'left' ? 'Nobody has left' : 'No clients yet'}
      message={
        group === 'left'
          ? 'Deactivated staff and deleted accounts appear here.'
          : 'They appear here once an admin has invited or imported them.'
      }
    />
  );
  return (
    <Screen
      title="People"
      hasOwnScroll
      actions={
        isAdmin && <Button kind="primary" icon="add" label="Invite" onPress={() => setIsInviting(true)} />
      }
    >
      <MailNotice />
      <InviteEveryone />
      <SearchBar label="Search people" onSearch={setSearch}>
        <Chips label="Show" options={GROUPS} value={group} onChange={setGroup} />
      </SearchBar>
      <LongList list={people} empty={empty} searchKey={`${group} ${search}`}>
        {(person) => <PersonRow person={person} />}
      </LongList>
      {isInviting && (
        <InviteForm role={group === 'staff' ? 'accountant' : 'client'} onClose={() => setIsInviting(false)} />
      )}
    </Screen>
  );
});
