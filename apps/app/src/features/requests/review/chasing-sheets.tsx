import { calendarDate, type RecordsRequest } from '@portal/contract';
import { formatDate } from '@portal/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { useChasingChange } from './use-chasing-change';

interface ChasingSheetProps {
  request: RecordsRequest;
  onClose(): void;
}

const pause = z.object({ resumesOn: calendarDate.nullable() });
const newDate = z.object({ wantedBy: calendarDate });

export function PauseSheet({ request, onClose }: ChasingSheetProps): ReactNode {
  const change = useChasingChange(request);
  const form = useForm({
    schema: pause,
    defaults: { resumesOn: null },
    onSubmit: ({ resumesOn }) => change({ isPaused: true, resumesOn }).then(onClose),
  });
  return (
    <FormSheet title="Pause chasing" form={form} submitLabel="Pause chasing" onClose={onClose}>
      <DateField
        form={form}
        name="resumesOn"
        label="Start again on"
        hint="With no date, it stays paused until you resume it."
        isOptional
      />
    </FormSheet>
  );
}

export function WantedBySheet({ request, onClose }: ChasingSheetProps): ReactNode {
  const change = useChasingChange(request);
  const form = useForm({
    schema: newDate,
    defaults: { wantedBy: request.wantedBy },
    onSubmit: (body) => change(body).then(onClose),
  });
  return (
    <FormSheet title="Change the date" form={form} submitLabel="Save" onClose={onClose}>
      <DateField
        form={form}
        name="wantedBy"
        label="Wanted by"
        hint={`Reminders grow firmer as it nears. The deadline itself is ${formatDate(request.deadline)}.`}
      />
    </FormSheet>
  );
}
