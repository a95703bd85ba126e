import { weeklyHours } from '@portal/contract';
import {
  hoursProblem,
  minuteOfDay,
  SLOT_LENGTHS_MIN,
  type SlotLength,
  timeOfDay,
  WEEKDAY_NAMES,
  type WeeklyHours,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { Button, IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { CheckField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TimeSelect } from './time-select';

const WORKING_DAYS = [1, 2, 3, 4, 5];
const LENGTHS = SLOT_LENGTHS_MIN.map((minutes) => ({
  value: String(minutes),
  label: `${minutes}-minute slots`,
}));
const DAY_FORM = z.object({ stretches: weeklyHours, isForWorkingWeek: z.boolean() });

/** The morning, or else three hours that begin an hour after the last. */
function nextStretch(weekday: number, last: WeeklyHours | undefined): WeeklyHours {
  const fromMin = last ? Math.min(minuteOfDay(last.until) + 60, 21 * 60) : 9 * 60;
  return {
    weekday,
    from: timeOfDay(fromMin),
    until: timeOfDay(fromMin + 180),
    durationMin: last?.durationMin ?? 30,
  };
}

interface StretchProps {
  stretch: WeeklyHours;
  problem: string | null;
  onChange(changes: Partial<WeeklyHours>): void;
  onRemove(): void;
}

function Stretch({
  stretch: { from, until, durationMin },
  problem,
  onChange,
  onRemove,
}: StretchProps): ReactNode {
  return (
    <Card padding={12}>
      <Field error={problem ?? undefined}>
        <Column gap={8}>
          <Row gap={8}>
            <Column flex={1}>
              <TimeSelect label="From" value={from} onChange={(time) => onChange({ from: time })} />
            </Column>
            <Text colour="muted">to</Text>
            <Column flex={1}>
              <TimeSelect label="Until" isEnd value={until} onChange={(time) => onChange({ until: time })} />
            </Column>
            <IconButton label={`Remove ${from} to ${until}`} icon="remove" onPress={onRemove} />
          </Row>
          <Chips
            label="Slot length"
            options={LENGTHS}
            value={String(durationMin)}
            onChange={(length) => onChange({ durationMin: Number(length) as SlotLength })}
          />
        </Column>
      </Field>
    </Card>
  );
}

interface DaySheetProps {
  weekday: number;
  week: readonly WeeklyHours[];
  onSave(week: WeeklyHours[]): Promise<void>;
  onClose(): void;
}

/** Edits one day of the week, and can copy it to all of Monday to Friday. */
export function DaySheet({ weekday, week, onSave, onClose }: DaySheetProps): ReactNode {
  const saved = week.filter((stretch) => stretch.weekday === weekday);
  const form = useForm({
    schema: DAY_FORM,
    defaults: {
      stretches: saved.length > 0 ? saved : [nextStretch(weekday, undefined)],
      isForWorkingWeek: false,
    },
    async onSubmit({ stretches, isForWorkingWeek }) {
      const days = isForWorkingWeek ? WORKING_DAYS : [weekday];
      const inOrder = [...stretches].sort((one, other) => one.from.localeCompare(other.from));
      const edited = days.flatMap((day) => inOrder.map((stretch) => ({ ...stretch, weekday: day })));
      await onSave([...week.filter((stretch) => !days.includes(stretch.weekday)), ...edited]);
      onClose();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'stretches' });
  const stretches = form.watch('stretches');

  return (
    <FormSheet title={`${WEEKDAY_NAMES[weekday - 1]}s`} form={form} submitLabel="Save" onClose={onClose}>
      {stretches.map((stretch, index) => (
        <Stretch
          key={fields[index]?.id ?? index}
          stretch={stretch}
          problem={hoursProblem(stretch, stretches)}
          onChange={(changes) =>
            form.setValue(`stretches.${index}`, { ...stretch, ...changes }, { shouldDirty: true })
          }
          onRemove={() => remove(index)}
        />
      ))}
      {stretches.length === 0 && <Text colour="muted">Nobody can book this day.</Text>}
      <Button icon="add" label="Add hours" onPress={() => append(nextStretch(weekday, stretches.at(-1)))} />
      {WORKING_DAYS.includes(weekday) && (
        <CheckField form={form} name="isForWorkingWeek" label="Use these hours from Monday to Friday" />
      )}
    </FormSheet>
  );
}
