import type { ReactNode } from 'react';
import { useList } from '@/state/requests';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { roundSummary } from './round-words';

export function IdQueueScreen(): ReactNode {
  const queue = useList('listIdQueue', { query: {} });
  const empty = (
    <EmptyState
      icon="done"
      tone="good"
      title="Nothing is waiting"
      message="A client appears here once they submit their ID. Earlier checks are on each client’s page, under People."
    />
  );
  return (
    <Screen title="ID checks" subtitle="Longest wait first" maxWidth={880} hasOwnScroll>
      <LongList list={queue} empty={empty} searchKey="queue">
        {(round) => (
          <ListRow
            href={`/staff/id-checks/${round.id}`}
            title={round.userName}
            subtitle={roundSummary(round)}
            leading={<Avatar name={round.userName} isPerson />}
            trailing={<Icon name="forward" />}
          />
        )}
      </LongList>
    </Screen>
  );
}
