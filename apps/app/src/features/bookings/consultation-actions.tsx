import {
  BOOKING_STATUS_NAMES,
  type BookingOutcome,
  canClientChange,
  canRecordOutcome,
  changeDeadline,
  formatSpan,
  joinWindow,
} from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { saveFile } from '@/platform/save-file';
import { useChange } from '@/state/outbox/use-change';
import { useWrite } from '@/state/requests';
import { useAppSelector, useSession } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Sheet, SheetButtons } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { BookingProps } from './standing';
import { TooLateToChange } from './too-late-to-change';
import { useSide } from './use-side';
import { instantWords } from './when';

function CancelButton({ booking, time, isDisabled }: BookingProps & { isDisabled: boolean }): ReactNode {
  const other = useSide().otherIn(booking);
  const cancel = useWrite('cancelBooking');
  const toast = useToast();
  const { run, isBusy } = useAction();
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);

  function confirm(): void {
    close();
    run(() => cancel({ params: { bookingId: booking.id } }).then(() => toast('Consultation cancelled')));
  }

  // Not `Confirm`, whose way out is itself called Cancel.
  const buttons = (
    <SheetButtons
      secondary={<Button label="Keep it" onPress={close} />}
      primary={<Button label="Yes, cancel it" kind="danger" onPress={confirm} />}
    />
  );
  return (
    <>
      <Button
        icon="cancelled"
        label="Cancel"
        fullLabel="Cancel consultation"
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title="Cancel this consultation?" onClose={close} footer={buttons}>
          <Text>{`${formatSpan(booking, time.zone, time.today)}, with ${other}. This cannot be undone.`}</Text>
        </Sheet>
      )}
    </>
  );
}

export function CalendarButton({ booking, time }: BookingProps): ReactNode {
  const session = useSession();
  const { run, isBusy } = useAction();
  if (joinWindow(booking, time.now) === 'closed') return null;

  async function save(): Promise<void> {
    const { data, error } = await session.call('getBookingCalendar', { params: { bookingId: booking.id } });
    if (error) throw error;
    await saveFile('Consultation.ics', 'text/calendar', data);
  }
  return <Button icon="book" label="Add to calendar" isBusy={isBusy} onPress={() => run(save)} />;
}

export function ClientActions(props: BookingProps): ReactNode {
  const { booking, time } = props;
  const isOffline = !useAppSelector((state) => state.session.isReachable);
  if (joinWindow(booking, time.now) === 'closed')
    return <Button icon="book" label="Book another" href="/consultations/book" />;
  if (!canClientChange(booking, time.now)) return <TooLateToChange />;
  return (
    <Column gap={8}>
      <Row wrap gap={8}>
        <Button icon="hours" label="Move" href={`/consultations/move/${booking.id}`} isDisabled={isOffline} />
        <CancelButton {...props} isDisabled={isOffline} />
      </Row>
      <Text size="caption" colour="muted">
        {`You can move or cancel it until ${instantWords(changeDeadline(booking), time)}${isOffline ? ', once you are back online' : ''}.`}
      </Text>
    </Column>
  );
}

export function StaffActions(props: BookingProps): ReactNode {
  const { booking, time } = props;
  const isOffline = !useAppSelector((state) => state.session.isReachable);
  const setOutcome = useChange('setBookingOutcome');
  const { run } = useAction();
  if (booking.status === 'cancelled') return null;

  function outcomeButton(status: BookingOutcome, icon: 'done' | 'noVideo'): ReactNode {
    if (booking.status === status || !canRecordOutcome(booking, time.now)) return null;
    const name = BOOKING_STATUS_NAMES[status].toLowerCase();
    const wording = {
      entityId: booking.entityId,
      label: `Mark the consultation with ${booking.clientName} as ${name}`,
      done: `Marked as ${name}`,
    };
    const input = { params: { bookingId: booking.id }, body: { status } };
    return (
      <Button icon={icon} label={`Mark ${name}`} onPress={() => run(() => setOutcome(input, wording))} />
    );
  }

  return (
    <Column gap={8}>
      <Row wrap gap={8}>
        {outcomeButton('completed', 'done')}
        {outcomeButton('no_show', 'noVideo')}
        <CancelButton {...props} isDisabled={isOffline} />
      </Row>
      {isOffline && (
        <Text size="caption" colour="muted">
          You can cancel it once you are back online.
        </Text>
      )}
    </Column>
  );
}
