import { joinWindow } from '@portal/domain';
import { usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { api } from '@/state/api';
import { useAppDispatch } from '@/state/store';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { EmptyState } from '@/ui/states';
import { ConsultationRow } from './consultation-row';
import { type BookingQuery, useBookings } from './keep-bookings';
import { TrialCall } from './trial-call';
import { useViewerTime } from './use-server-now';
import { useSide } from './use-side';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const SCOPES = [
  { value: 'mine', label: 'Mine' },
  { value: 'firm', label: 'Whole firm' },
] as const;

function NoConsultations({ view }: Pick<BookingQuery, 'view'>): ReactNode {
  const { isStaffSide } = useSide();
  if (view === 'past') {
    return (
      <EmptyState
        icon="clock"
        tone="muted"
        title="No past consultations"
        message="Those that are over or cancelled are kept here."
      />
    );
  }
  const message = isStaffSide
    ? 'Clients can book any free slot in the hours that you publish under Availability.'
    : 'Book a time that suits you, and talk to your accountant by video, here in the app.';
  return <EmptyState icon="video" title="Nothing booked" message={message} />;
}

export function ConsultationsScreen(): ReactNode {
  const side = useSide();
  const time = useViewerTime();
  const pathname = usePathname();
  const dispatch = useAppDispatch();
  const [view, setView] = useState<BookingQuery['view']>('upcoming');
  const [scope, setScope] = useState<BookingQuery['scope']>('mine');
  const lists = { upcoming: useBookings('upcoming', scope), past: useBookings('past', scope) };

  // Time passing changes no record, so no live event says that one has become past.
  const endedId = lists.upcoming.data?.findLast((booking) => joinWindow(booking, time.now) === 'closed')?.id;
  useEffect(() => {
    if (endedId) dispatch(api.util.invalidateTags(['bookings']));
  }, [endedId, dispatch]);

  const action = side.isStaffSide ? (
    <Button icon="hours" label="Availability" href="/staff/consultations/hours" />
  ) : (
    <Button
      kind="primary"
      icon="book"
      label="Book"
      fullLabel="Book a consultation"
      href="/consultations/book"
    />
  );
  return (
    <Screen title="Consultations" actions={action} maxWidth={880} hasOwnScroll>
      <TrialCall />
      <Row wrap gap={8} justify="space-between">
        <Chips label="Consultations to show" options={VIEWS} value={view} onChange={setView} />
        {side.isStaffSide && (
          <Select
            label="Whose"
            filter={scope === 'mine' ? 'off' : 'on'}
            options={SCOPES}
            value={scope}
            onChange={setScope}
          />
        )}
      </Row>
      <LongList list={lists[view]} searchKey={view + scope} empty={<NoConsultations view={view} />}>
        {(booking) => (
          <ConsultationRow booking={booking} time={time} isCurrent={pathname === side.pathOf(booking)} />
        )}
      </LongList>
    </Screen>
  );
}
