import { ENTITY_VIEWS, type EntityView } from '@portal/contract';
import { DUE_SOON_DAYS, londonDate } from '@portal/domain';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useList, useRead } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search-bar';
import { EmptyState } from '@/ui/states';
import { useWidth } from '@/ui/theme';
import { AddEntity } from '../entities/entity-forms';
import { InviteForm } from '../people/invite-form';
import { PhoneRow, TableHeader, TableRow } from './client-rows';

const VIEWS: Record<EntityView, { label: string; title: string; message: string }> = {
  all: {
    label: 'All',
    title: 'Add your first client',
    message:
      'Add a business and its Companies House deadlines appear by themselves. An admin can also import a whole list.',
  },
  mine: {
    label: 'Mine',
    title: 'None are assigned to you',
    message: 'An admin assigns an accountant on each client’s page.',
  },
  overdue: { label: 'Overdue', title: 'Nothing is overdue', message: 'Every client is up to date.' },
  due_soon: {
    label: 'Due soon',
    title: 'Nothing is due soon',
    message: `No deadline falls in the next ${DUE_SOON_DAYS} days.`,
  },
  flagged: {
    label: 'Flagged',
    title: 'None are flagged',
    message: 'A company is flagged when Companies House does not list it as active.',
  },
  ended: {
    label: 'Ended',
    title: 'No engagement has ended',
    message: 'An admin ends an engagement on the client’s page.',
  },
};

export function ClientsScreen(): ReactNode {
  const { isWide } = useWidth();
  const isAdmin = useIsAdmin();
  const inAddress = useLocalSearchParams<{ search?: string; view?: string }>();
  const [search, setSearch] = useState(String(inAddress.search ?? ''));
  const [view, setView] = useState(ENTITY_VIEWS.find((known) => known === inAddress.view) ?? 'all');
  // Kept in the address, so that a reload or a bookmark shows the same list.
  useFocusEffect(
    useCallback(
      () => router.setParams({ search: search || undefined, view: view === 'all' ? undefined : view }),
      [search, view],
    ),
  );
  const [sheet, setSheet] = useState<'add' | 'invite'>();
  const entities = useList('listEntities', { query: { search, view } });
  const counts = useRead('countEntities', {}).data;
  const options = ENTITY_VIEWS.map((value) => ({ value, label: VIEWS[value].label, count: counts?.[value] }));
  const today = londonDate(new Date());
  const ClientRow = isWide ? TableRow : PhoneRow;

  const empty = search ? (
    <EmptyState
      icon="search"
      title="No client matches"
      message="Try part of a name, an e-mail address or a company number."
    />
  ) : (
    <EmptyState
      icon={view === 'all' ? 'business' : 'done'}
      title={VIEWS[view].title}
      message={VIEWS[view].message}
    />
  );
  const actions = (
    <>
      {isAdmin && (
        <Button icon={isWide ? 'mail' : undefined} label="Invite" onPress={() => setSheet('invite')} />
      )}
      {isAdmin && isWide && <Button icon="upload" label="Import a list" href="/staff/import" />}
      <Button kind="primary" icon="add" label="Add business" onPress={() => setSheet('add')} />
    </>
  );

  return (
    <Screen title="Clients" actions={actions} maxWidth={1600} hasOwnScroll>
      <SearchBar label="Search clients" initialText={search} onSearch={setSearch} autoFocus={isWide}>
        <Chips label="Show" options={options} value={view} onChange={setView} />
      </SearchBar>
      <LongList
        list={entities}
        header={isWide && <TableHeader />}
        empty={empty}
        searchKey={`${view} ${search}`}
      >
        {(entity) => <ClientRow entity={entity} today={today} />}
      </LongList>
      {sheet === 'add' && <AddEntity onClose={() => setSheet(undefined)} />}
      {sheet === 'invite' && <InviteForm onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
