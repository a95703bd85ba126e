import type { WorkFilters } from '@portal/contract';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { Button } from '@/ui/button';
import { EmptyState, Loaded } from '@/ui/states';
import { isFiltered } from './use-work-filters';

function NothingOpen(): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <Loaded from={useRead('countEntities', {})}>
      {({ all }) => (
        <EmptyState
          icon={all === 0 ? 'business' : 'done'}
          title={all === 0 ? 'Add your first client' : 'Nothing is open'}
          message="Each client’s deadlines appear here by themselves, from their year end and their services."
        >
          {isAdmin && all === 0 && (
            <Button kind="primary" icon="upload" label="Bring in your client list" href="/staff/import" />
          )}
          <Button label={all === 0 ? 'Add them one by one' : 'See your clients'} href="/staff/clients" />
        </EmptyState>
      )}
    </Loaded>
  );
}

export function NoWork({ filters, onClear }: { filters: WorkFilters; onClear(): void }): ReactNode {
  if (!isFiltered(filters)) return <NothingOpen />;
  const message = filters.search
    ? 'To find a client who has nothing outstanding, search under Clients.'
    : 'Try a wider range of dates, or fewer filters.';
  return (
    <EmptyState icon="search" title="No deadline matches" message={message}>
      <Button label="Show all open work" onPress={onClear} />
    </EmptyState>
  );
}
