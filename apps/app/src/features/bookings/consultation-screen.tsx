import type { Booking } from '@portal/contract';
import { formatTimes, formatWeekday, LONDON, wallClock, zoneLabel } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { isWithdrawn } from '@/state/api';
import { type Read, useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { DateLeaf } from '@/ui/date-leaf';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Facts, Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { CalendarButton, ClientActions, StaffActions } from './consultation-actions';
import { useBookings } from './keep-bookings';
import { BookingBadge, type BookingProps, standingOf, useJoin } from './standing';
import { useViewerTime } from './use-server-now';
import { useSide } from './use-side';

/** The lists stand in until it has been fetched, so it opens at once, and offline. */
function useBooking(bookingId: string): Read<Booking> {
  const read = useRead('getBooking', { params: { bookingId } });
  const listed = [...(useBookings('upcoming').data ?? []), ...(useBookings('past').data ?? [])];
  if (isWithdrawn(read.error)) return read;
  const fromList = listed.find(({ id }) => id === bookingId);
  // Offline, the lists are the fresher copy, since they are kept up to date and this is not.
  return { ...read, data: read.error ? (fromList ?? read.data) : (read.data ?? fromList) };
}

function Summary(props: BookingProps): ReactNode {
  const { booking, time } = props;
  const join = useJoin(props);
  const start = new Date(booking.start);
  const { date } = wallClock(start, time.zone);
  const isPersonal = booking.entityName === booking.clientName;
  return (
    <Card>
      <Column padding={16} gap={16}>
        <Row>
          <DateLeaf date={date} tone={standingOf(props).tone} />
          <Column flex={1}>
            <Text strong>{formatWeekday(date)}</Text>
            <Text figure colour="muted">
              {formatTimes(booking, time.zone)}
            </Text>
          </Column>
          <BookingBadge {...props} />
        </Row>
        {join && (
          <Column gap={8}>
            {join.button}
            <Text size="caption" centred colour="muted">
              {join.note}
            </Text>
          </Column>
        )}
      </Column>
      <Divider />
      <Facts
        facts={{
          Client: useSide().isStaffSide && booking.clientName,
          Accountant: booking.accountantName,
          About: isPersonal ? 'Personal tax' : booking.entityName,
          'In the UK': zoneLabel(start, time.zone) && formatTimes(booking, LONDON),
        }}
      />
    </Card>
  );
}

export function ConsultationScreen(): ReactNode {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const side = useSide();
  const time = useViewerTime();
  const read = useBooking(bookingId);
  const Actions = side.isStaffSide ? StaffActions : ClientActions;
  const openClient = side.isStaffSide && read.data && (
    <Button kind="plain" icon="business" label="Open client" href={`/staff/entities/${read.data.entityId}`} />
  );
  return (
    <Screen
      title="Consultation"
      actions={openClient}
      back={{ label: 'Consultations', href: side.listPath }}
      maxWidth={720}
    >
      <Loaded from={read}>
        {(booking) => (
          <>
            <Summary booking={booking} time={time} />
            <Section title="Topic">
              <Text selectable style={{ padding: 16 }}>
                {booking.topic}
              </Text>
            </Section>
            <CalendarButton booking={booking} time={time} />
            <Actions booking={booking} time={time} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
