import { calendarDate, type Obligation } from '@portal/contract';
import { type CalendarDate, taskName, usualConfirmationDate } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useChange } from '@/state/outbox/use-change';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { about } from './about';

/** A finished task leaves its list and the next slides under the pointer, where a double click would finish it too. */
const SLIDE_MS = 700;
let lastFinishedAtMs = 0;

const schema = z.object({ confirmationDate: calendarDate });

function ConfirmationDateSheet(props: {
  usualDate: CalendarDate;
  onSubmit(date: CalendarDate): Promise<void>;
  onClose(): void;
}): ReactNode {
  const form = useForm({
    schema,
    defaults: { confirmationDate: props.usualDate },
    onSubmit: ({ confirmationDate }) => props.onSubmit(confirmationDate).then(props.onClose),
  });
  return (
    <FormSheet
      title="Confirmation statement filed"
      form={form}
      submitLabel="Mark as done"
      onClose={props.onClose}
    >
      <DateField
        form={form}
        name="confirmationDate"
        label="Statement date"
        hint="The date it was made up to. The next one is due a year and 14 days later."
      />
    </FormSheet>
  );
}

export function MarkDone({
  obligation,
  today,
  isInList,
}: {
  obligation: Obligation;
  today: CalendarDate;
  isInList?: boolean;
}): ReactNode {
  const { id, version, rule, periodEnd, periodLabel } = obligation;
  const update = useChange('updateObligation');
  const { run, isBusy } = useAction();
  const [isAsking, setIsAsking] = useState(false);
  const usualDate = rule === 'confirmation_statement' && periodEnd && usualConfirmationDate(periodEnd, today);

  async function markDone(confirmationDate?: CalendarDate): Promise<void> {
    await update(
      { params: { obligationId: id }, body: { version, status: 'done', confirmationDate } },
      about(obligation, 'Mark as done', 'Marked as done'),
    );
    lastFinishedAtMs = Date.now();
  }

  function press(): void {
    if (isInList && Date.now() - lastFinishedAtMs < SLIDE_MS) return;
    if (usualDate) setIsAsking(true);
    else run(markDone);
  }

  return (
    <>
      <Button
        kind={isInList ? 'plain' : 'primary'}
        icon="check"
        label={isInList ? 'Mark done' : 'Mark as done'}
        fullLabel={isInList ? `Mark done: ${taskName(obligation)}, ${periodLabel}` : undefined}
        isBusy={isBusy}
        onPress={press}
      />
      {isAsking && usualDate && (
        <ConfirmationDateSheet usualDate={usualDate} onSubmit={markDone} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
