import { type ReactNode, useEffect } from 'react';
import { useList, useRead } from '@/state/requests';
import { entitiesConfirmed } from '@/state/saved-slice';
import { useAppDispatch } from '@/state/store';
import { KeepBookings } from '../bookings/keep-bookings';
import { KeepInvoices } from '../invoices/keep-invoices';
import { KeepThreads } from '../messages/keep-threads';
import { useCurrentEntity } from '../switcher/current-entity';

/** Enough for nearly everyone, without a burst of requests for a client with fifty companies. */
const MOST_ENTITIES = 5;

function KeepEntity({ entityId }: { entityId: string }): ReactNode {
  const params = { entityId };
  useRead('getDashboard', { params });
  useRead('getEntity', { params });
  useList('listDocuments', { params, query: {} });
  useList('listDocuments', { params, query: { category: 'report' } });
  useList('listLetters', { params, query: {} });
  return <KeepInvoices entityId={entityId} />;
}

/** Keeps a client's main screens fetched, so that they open at once and with no connection. */
export function KeepForOffline(): ReactNode {
  const { entities, data: current } = useCurrentEntity();
  const dispatch = useAppDispatch();
  useRead('getMe', {});
  useRead('getPortal', {});
  useRead('getOnboarding', {});
  useRead('getMyIdCheck', {});
  useRead('listMyTasks', {});
  useRead('listMyRequests', {});
  useEffect(() => {
    if (entities.length > 0) dispatch(entitiesConfirmed(entities.map(({ id }) => id)));
  }, [entities, dispatch]);

  const kept = entities.filter((entity, index) => index < MOST_ENTITIES || entity === current);
  return (
    <>
      <KeepBookings />
      <KeepThreads />
      {kept.map(({ id }) => (
        <KeepEntity key={id} entityId={id} />
      ))}
    </>
  );
}
