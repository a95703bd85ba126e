import { calendarDate, id, MAX_WORK_CHANGES, type WorkChange, type WorkOutcome } from '@portal/contract';
import { counted, OPEN_STAGES } from '@portal/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useWrite } from '@/state/requests';
import { ChoiceField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { useForm } from '@/ui/form/use-form';
import { Text } from '@/ui/text';
import { useStaffOptions } from './use-staff-options';
import { STAGE_OPTIONS } from './wording';

export interface BulkSheetProps {
  ids: string[];
  onDone(outcome: WorkOutcome): void;
  onClose(): void;
}

const NOBODY = 'none';

/** Each part is safe to repeat, so after a failure the whole can be sent again. */
async function inParts(ids: string[], send: (part: string[]) => Promise<WorkOutcome>): Promise<WorkOutcome> {
  const whole: WorkOutcome = { doneCount: 0, skipped: [] };
  for (let start = 0; start < ids.length; start += MAX_WORK_CHANGES) {
    const { doneCount, skipped } = await send(ids.slice(start, start + MAX_WORK_CHANGES));
    whole.doneCount += doneCount;
    whole.skipped.push(...skipped);
  }
  return whole;
}

function useBulkChange({ ids, onDone }: BulkSheetProps): (change: WorkChange) => Promise<void> {
  const write = useWrite('changeWork');
  return async (change) =>
    onDone(await inParts(ids, (obligationIds) => write({ body: { obligationIds, change } })));
}

export function StageSheet(props: BulkSheetProps): ReactNode {
  const change = useBulkChange(props);
  const form = useForm({
    schema: z.object({ stage: z.enum(OPEN_STAGES, 'Choose a stage.') }),
    defaults: {},
    onSubmit: ({ stage }) => change({ kind: 'stage', stage }),
  });
  return (
    <FormSheet
      title="Set stage"
      form={form}
      submitLabel={`Change ${counted(props.ids.length, 'deadline')}`}
      onClose={props.onClose}
    >
      <ChoiceField form={form} name="stage" label="New stage" options={STAGE_OPTIONS} />
    </FormSheet>
  );
}

export function MoveSheet(props: BulkSheetProps): ReactNode {
  const change = useBulkChange(props);
  const form = useForm({
    schema: z.object({ dueDate: calendarDate }),
    defaults: {},
    onSubmit: ({ dueDate }) => change({ kind: 'move', dueDate }),
  });
  return (
    <FormSheet
      title="Move due date"
      form={form}
      submitLabel={`Move ${counted(props.ids.length, 'deadline')}`}
      onClose={props.onClose}
    >
      <Text>
        Clients see the new date, and their reminders follow it. It replaces the date that the rules gave.
      </Text>
      <DateField form={form} name="dueDate" label="New due date" />
    </FormSheet>
  );
}

const STATUS_CHANGES = {
  done: {
    title: 'Mark as done',
    verb: 'Finish',
    effect: 'Clients see them as done, and their reminders stop. You can reopen them under Filed.',
  },
  reopen: {
    title: 'Reopen',
    verb: 'Reopen',
    effect: 'Clients see them as due again, and their reminders resume.',
  },
};

export function StatusSheet({ kind, ...props }: BulkSheetProps & { kind: 'done' | 'reopen' }): ReactNode {
  const change = useBulkChange(props);
  const form = useForm({ schema: z.object({}), defaults: {}, onSubmit: () => change({ kind }) });
  const { title, verb, effect } = STATUS_CHANGES[kind];
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={`${verb} ${counted(props.ids.length, 'deadline')}`}
      onClose={props.onClose}
    >
      <Text>{effect}</Text>
    </FormSheet>
  );
}

export function NudgeSheet({ ids, onDone, onClose }: BulkSheetProps): ReactNode {
  const write = useWrite('nudgeWork');
  const form = useForm({
    schema: z.object({}),
    defaults: {},
    onSubmit: async () => onDone(await write({ body: { obligationIds: ids } })),
  });
  return (
    <FormSheet
      title={`Nudge for ${counted(ids.length, 'deadline')}`}
      form={form}
      submitLabel="Send reminders"
      onClose={onClose}
    >
      <Text>
        Each client gets one reminder that names what is still missing. At night, or if they have had today’s,
        it goes with the next day’s.
      </Text>
    </FormSheet>
  );
}

export function AssignSheet({
  ids,
  onDone,
  onClose,
  clientCount,
}: BulkSheetProps & { clientCount: number }): ReactNode {
  const write = useWrite('assignWork');
  const options = [...useStaffOptions(), { value: NOBODY, label: 'Nobody' }];
  const form = useForm({
    schema: z.object({ accountantId: z.string('Choose an accountant.').pipe(id) }),
    defaults: {},
    async onSubmit(values) {
      const accountantId = values.accountantId === NOBODY ? null : values.accountantId;
      onDone(await inParts(ids, (obligationIds) => write({ body: { obligationIds, accountantId } })));
    },
  });
  return (
    <FormSheet
      title="Assign"
      form={form}
      submitLabel={`Assign ${counted(clientCount, 'client')}`}
      onClose={onClose}
    >
      <Text>Each client moves whole, with their other deadlines too.</Text>
      <ChoiceField form={form} name="accountantId" label="Accountant" options={options} />
    </FormSheet>
  );
}
