import { REMINDER_DAYS_LATE, REMINDER_HOURS, type ReminderTiming } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useRead } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Divided } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Facts, Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

const WORDING = { entityId: null, label: 'Change when clients are reminded', done: 'Saved' };
const OFFERED_DAYS = [60, 30, 14, 7, 3, 1, 0];

const timeOf = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

const HOURS = Array.from({ length: REMINDER_HOURS.last - REMINDER_HOURS.first + 1 }, (_, index) => {
  const hour = REMINDER_HOURS.first + index;
  return { value: String(hour), label: timeOf(hour) };
});

function dayName(days: number): string {
  if (days === 0) return 'On the day';
  return days === 1 ? 'The day before' : `${days} days before`;
}

function TimingSheet({ timing, onClose }: { timing: ReminderTiming; onClose(): void }): ReactNode {
  const save = useChange('saveReminderTiming');
  const { run, isBusy } = useAction();
  const [hour, setHour] = useState(timing.hour);
  const [leadDays, setLeadDays] = useState(timing.leadDays);
  const [problem, setProblem] = useState<string>();
  const offered = [...new Set([...OFFERED_DAYS, ...timing.leadDays])].sort((one, other) => other - one);
  const submit = (): Promise<void> =>
    run(() =>
      save({ body: { hour, leadDays } }, WORDING).then(onClose, ({ message }: Error) => setProblem(message)),
    );

  return (
    <Sheet
      title="Reminders"
      onClose={onClose}
      isFlush
      footer={
        <>
          {problem && <Notice tone="bad">{problem}</Notice>}
          <Button kind="primary" label="Save" isBusy={isBusy} onPress={submit} />
        </>
      }
    >
      <Column padding={16} gap={4}>
        <Text size="small" strong>
          Time of day, in the UK
        </Text>
        <Select
          label="Time of day"
          options={HOURS}
          value={String(hour)}
          onChange={(value) => setHour(Number(value))}
        />
      </Column>
      <Divided items={offered.map((days) => ({ id: String(days), days }))}>
        {({ days }) => (
          <SwitchRow
            title={dayName(days)}
            isOn={leadDays.includes(days)}
            onChange={(isOn) =>
              setLeadDays(isOn ? [...leadDays, days] : leadDays.filter((kept) => kept !== days))
            }
          />
        )}
      </Divided>
    </Sheet>
  );
}

export function ReminderTimingSection(): ReactNode {
  const read = useRead('getReminderTiming', {});
  const [isEditing, setIsEditing] = useState(false);
  const edit = (
    <Button
      kind="plain"
      icon="edit"
      label="Edit"
      fullLabel="Edit reminders"
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Section title="Reminders" action={read.data && edit}>
      <Loaded from={read}>
        {(timing) => (
          <>
            <Facts
              facts={{
                'Sent at': `${timeOf(timing.hour)} UK time`,
                'Days before it is due': timing.leadDays.join(', '),
                'Days late': REMINDER_DAYS_LATE.join(', '),
              }}
            />
            {isEditing && <TimingSheet timing={timing} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}
