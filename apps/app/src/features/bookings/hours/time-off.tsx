import { type SavedAvailability, timeOff } from '@portal/contract';
import {
  type CalendarDate,
  formatSpan,
  formatWeekday,
  LONDON,
  londonDate,
  spansOverlap,
  type TimeOff,
  timeOffSpan,
} from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useAction } from '@/state/use-action';
import { Button, IconButton } from '@/ui/button';
import { DateField } from '@/ui/form/date-field';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { Column, Divided, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Prompt } from '@/ui/prompt';
import { Section, SectionNote } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useServerNow } from '../use-server-now';
import { TimeSelect } from './time-select';

function periodWords({ firstDay, from, lastDay, until }: TimeOff, today: CalendarDate): string {
  const [first, last] = [formatWeekday(firstDay, today), formatWeekday(lastDay, today)];
  const isWholeDays = from === '00:00' && until === '24:00';
  if (firstDay === lastDay) return isWholeDays ? first : `${first}, ${from} to ${until}`;
  return isWholeDays ? `${first} to ${last}` : `${first}, ${from} to ${last}, ${until}`;
}

function TimeOffSheet({
  now,
  onAdd,
  onClose,
}: {
  now: Date;
  onAdd(period: TimeOff): Promise<void>;
  onClose(): void;
}): ReactNode {
  const form = useForm({
    schema: timeOff,
    defaults: { from: '00:00', until: '24:00' },
    async onSubmit(period): Promise<void> {
      if (new Date(timeOffSpan(period).end) <= now)
        return form.setError('lastDay', { message: 'This is already over. Check the year.' });
      await onAdd(period);
      onClose();
    },
  });
  const edges = [
    { day: 'firstDay', dayLabel: 'First day', time: 'from', timeLabel: 'From' },
    { day: 'lastDay', dayLabel: 'Last day', time: 'until', timeLabel: 'Until' },
  ] as const;
  return (
    <FormSheet title="Add time off" form={form} submitLabel="Save" onClose={onClose}>
      {edges.map(({ day, dayLabel, time, timeLabel }) => (
        <Row key={day} align="flex-start">
          <Column flex={2}>
            <DateField form={form} name={day} label={dayLabel} />
          </Column>
          <Column flex={1}>
            <Field label={timeLabel}>
              <TimeSelect
                label={timeLabel}
                isEnd={time === 'until'}
                value={form.watch(time) ?? ''}
                onChange={(value) => form.setValue(time, value, { shouldDirty: true })}
              />
            </Field>
          </Column>
        </Row>
      ))}
      <Text size="small" colour="muted">
        Nobody can book in this time. Anything already booked stays, and is listed for you to look at.
      </Text>
    </FormSheet>
  );
}

interface TimeOffSectionProps {
  availability: SavedAvailability;
  isDisabled: boolean;
  onSave(timeOff: TimeOff[]): Promise<void>;
}

export function TimeOffSection({ availability, isDisabled, onSave }: TimeOffSectionProps): ReactNode {
  const now = useServerNow();
  const today = londonDate(now);
  const { run } = useAction();
  const [isAdding, setIsAdding] = useState(false);
  const [removing, setRemoving] = useState<string>();
  const periods = availability.timeOff;
  const byWords = new Map(periods.map((period) => [periodWords(period, today), period]));
  const items = [...byWords]
    .map(([id, period]) => ({ id, ...timeOffSpan(period) }))
    .sort((one, other) => one.start.localeCompare(other.start));

  const add = (
    <Button
      kind="plain"
      icon="add"
      label="Add"
      fullLabel="Add time off"
      isDisabled={isDisabled}
      onPress={() => setIsAdding(true)}
    />
  );
  return (
    <Section title="Time off" action={add}>
      {items.length === 0 && (
        <SectionNote>Add holidays and other times when nobody should book you.</SectionNote>
      )}
      <Divided items={items}>
        {(item) => (
          <>
            <ListRow
              title={item.id}
              action={
                !isDisabled && (
                  <IconButton
                    label={`Remove ${item.id}`}
                    icon="remove"
                    onPress={() => setRemoving(item.id)}
                  />
                )
              }
            />
            {availability.coveredBookings
              .filter((booking) => spansOverlap(booking, item))
              .map((booking) => (
                <Row key={booking.id} style={{ paddingHorizontal: 12, paddingBottom: 12 }}>
                  <Prompt
                    icon="alert"
                    href={`/staff/consultations/${booking.id}`}
                    label={`${booking.clientName} is still booked for ${formatSpan(booking, LONDON, today)}`}
                  />
                </Row>
              ))}
          </>
        )}
      </Divided>
      {isAdding && (
        <TimeOffSheet
          now={now}
          onAdd={(period) => onSave([...periods, period])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {removing && (
        <Confirm
          title="Remove this time off?"
          message={`Clients will be able to book ${removing} again.`}
          confirmLabel="Remove"
          onConfirm={() =>
            run(() => onSave(periods.filter((period) => periodWords(period, today) !== removing)))
          }
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}
