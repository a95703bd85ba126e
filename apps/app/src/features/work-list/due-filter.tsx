import { calendarDate, type WorkFilters } from '@portal/contract';
import { addDays, type CalendarDate, DUE_SOON_DAYS, endOfMonth, formatDate } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { SelectButton } from '@/ui/select';

type Dates = Pick<WorkFilters, 'from' | 'to'>;

interface DueFilterProps {
  dates: Dates;
  today: CalendarDate;
  onChange(dates: Dates): void;
}

const dateRange = z
  .object({ from: calendarDate.nullable(), to: calendarDate.nullable() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The last due date is before the first.',
  });

function describe({ from, to }: Dates, today: CalendarDate): string {
  const [first, last] = [from, to].map((date) => date && formatDate(date, today));
  if (!from) return to === addDays(today, -1) ? 'Overdue' : last ? `By ${last}` : 'Any date';
  if (!to) return `From ${first}`;
  return from === to ? `On ${first}` : `${first} to ${last}`;
}

function DueSheet({ dates, today, onChange, onClose }: DueFilterProps & { onClose(): void }): ReactNode {
  function choose({ from, to }: Dates): void {
    onChange({ from, to });
    onClose();
  }
  const form = useForm({
    schema: dateRange,
    defaults: { from: dates.from ?? null, to: dates.to ?? null },
    onSubmit: async ({ from, to }) => choose({ from: from ?? undefined, to: to ?? undefined }),
  });
  const shortcuts: Record<string, Dates> = {
    'Any date': {},
    Overdue: { to: addDays(today, -1) },
    'By the month’s end': { to: endOfMonth(today) },
    [`Next ${DUE_SOON_DAYS} days`]: { from: today, to: addDays(today, DUE_SOON_DAYS) },
  };
  return (
    <FormSheet title="Due dates" form={form} submitLabel="Show" onClose={onClose}>
      <Row wrap gap={8}>
        {Object.entries(shortcuts).map(([label, shortcut]) => (
          <Button key={label} label={label} onPress={() => choose(shortcut)} />
        ))}
      </Row>
      <DateField form={form} name="from" label="First due date" isOptional />
      <DateField form={form} name="to" label="Last due date" isOptional />
    </FormSheet>
  );
}

export function DueFilter(props: DueFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { dates, today } = props;
  return (
    <>
      <SelectButton
        label="Due"
        shown={describe(dates, today)}
        filter={dates.from || dates.to ? 'on' : 'off'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DueSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
