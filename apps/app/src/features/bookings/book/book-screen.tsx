import { type BookableAccountant, type EntitySummary, newBooking, type Slot } from '@portal/contract';
import { MAX_TOPIC_LENGTH } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAppSelector } from '@/state/store';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { useCurrentEntity } from '../../switcher/current-entity';
import { useViewerTime } from '../use-server-now';
import { AccountantChoice } from './accountant-choice';
import { ConfirmSheet, useAttempt } from './confirm-sheet';
import { SlotPicker } from './slot-picker';
import { useArrival } from './use-arrival';

const TOPIC_ONLY = newBooking.pick({ topic: true });

function BookingSteps({
  entity,
  everyone,
}: {
  entity: EntitySummary;
  everyone: readonly BookableAccountant[];
}): ReactNode {
  const time = useViewerTime();
  const book = useWrite('createBooking');
  const attempt = useAttempt();
  const [chosenId, setChosenId] = useState<string>();
  const [slot, setSlot] = useState<Slot>();
  const arrival = useArrival('Consultation booked', () => setSlot(undefined));
  // It outlives the sheet, so the topic is still there for another time or another accountant.
  const form = useForm({
    schema: TOPIC_ONLY,
    defaults: { topic: '' },
    async onSubmit({ topic }) {
      if (!slot) return;
      arrival.expect(slot.id);
      await attempt.send(() =>
        book({ body: { slotId: slot.id, entityId: entity.id, topic } }).then(arrival.arrive),
      );
    },
  });

  const own = everyone.find(({ id }) => id === entity.accountantId);
  const accountants = own ? [own, ...everyone.filter((other) => other !== own)] : everyone;
  const accountant = accountants.find(({ id }) => id === chosenId) ?? accountants[0];
  if (!accountant) {
    return (
      <EmptyState
        icon="calendar"
        tone="muted"
        title="No times to book yet"
        message="Your firm has not published any hours. Contact them to arrange a call."
      />
    );
  }

  function pick(picked: Slot): void {
    setChosenId(picked.accountantId);
    attempt.reset();
    setSlot(picked);
  }

  const about = entity.kind === 'personal' ? 'your personal tax' : entity.name;
  return (
    <>
      {entity.accountant && !own && (
        <Notice tone="muted">{`${entity.accountant.name}, your accountant, has published no hours. You can book a colleague.`}</Notice>
      )}
      <AccountantChoice
        accountants={accountants}
        chosen={accountant}
        ownId={entity.accountantId}
        time={time}
        onChange={setChosenId}
      />
      <SlotPicker key={accountant.id} accountant={accountant} time={time} onPick={pick} />
      {slot && (
        <ConfirmSheet
          title="Confirm your consultation"
          slot={slot}
          detail={`Video call${slot.accountantId === accountant.id ? ` with ${accountant.name}` : ''}, about ${about}`}
          time={time}
          attempt={attempt}
          onConfirm={form.submit}
          onClose={() => setSlot(undefined)}
        >
          <TextField
            form={form}
            name="topic"
            kind="paragraph"
            label="Topic"
            hint={`What would you like to talk about? Only you and the firm see this. ${form.watch('topic').length} of ${MAX_TOPIC_LENGTH} characters.`}
          />
        </ConfirmSheet>
      )}
    </>
  );
}

export function BookScreen(): ReactNode {
  const accountants = useRead('listAccountants', {});
  const entity = useCurrentEntity();
  const isOffline = !useAppSelector((state) => state.session.isReachable);
  return (
    <Screen
      title="Book a consultation"
      back={{ label: 'Consultations', href: '/consultations' }}
      maxWidth={920}
    >
      {isOffline && (
        <Notice tone="warning" icon="offline">
          Booking needs a connection. Any times shown here may have been taken since.
        </Notice>
      )}
      <Loaded from={entity}>
        {(current) => (
          <Loaded from={accountants}>
            {({ items }) => <BookingSteps entity={current} everyone={items} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
