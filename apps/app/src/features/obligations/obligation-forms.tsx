import { newObligation, type Obligation } from '@portal/contract';
import { actionsFor, OBLIGATION_TYPES, OBLIGATION_WORDING, type ObligationType } from '@portal/domain';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useChange } from '@/state/outbox/use-change';
import { ChoiceField } from '@/ui/form/choice-fields';
import { DateField } from '@/ui/form/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useEditVersion } from '@/ui/form/use-edit-version';
import { type Form, useForm } from '@/ui/form/use-form';
import { about } from './about';

type ObligationForm = Form<z.input<typeof newObligation>>;

/** Staff know these three by their initials. */
const INITIALS: Partial<Record<ObligationType, string>> = { fps: ' (FPS)', eps: ' (EPS)', cis: ' (CIS)' };

const TYPE_OPTIONS = OBLIGATION_TYPES.map((value) => ({
  value,
  label: OBLIGATION_WORDING[value].name + (INITIALS[value] ?? ''),
}));

function DeadlineFields({
  form,
  type,
  dateHint,
}: {
  form: ObligationForm;
  type?: ObligationType;
  dateHint?: string;
}): ReactNode {
  const label =
    type === 'other'
      ? { label: 'What it is', hint: 'Finishes the task’s sentence, such as “the share transfer form”.' }
      : { label: 'Period', hint: 'Such as “Quarter to 30 Jun 2027”.' };
  return (
    <>
      <TextField form={form} name="periodLabel" {...label} />
      <DateField form={form} name="dueDate" label="Due date" hint={dateHint} />
      <TextField form={form} name="note" label="Note to the client" kind="paragraph" isOptional />
    </>
  );
}

export function AddObligation({ entityId, onClose }: { entityId: string; onClose(): void }): ReactNode {
  const create = useChange('createObligation');
  const form = useForm({
    schema: newObligation,
    defaults: { periodLabel: '', dueDate: '', note: '' },
    async onSubmit(body) {
      await create(
        { params: { entityId }, body },
        { entityId, label: `Add a deadline: ${body.periodLabel}`, done: 'Deadline added' },
      );
      onClose();
    },
  });
  const type: ObligationType | undefined = form.watch('type');
  const actions = type
    ? actionsFor(type).map((value) => ({ value, label: OBLIGATION_WORDING[type].tasks[value] ?? value }))
    : [];

  return (
    <FormSheet title="Add a deadline" form={form} submitLabel="Add deadline" onClose={onClose}>
      <ChoiceField
        form={form}
        name="type"
        label="What is due"
        options={TYPE_OPTIONS}
        onChange={(chosen) => form.setValue('action', actionsFor(chosen)[0])}
      />
      {actions.length > 1 && <ChoiceField form={form} name="action" label="Task" options={actions} />}
      <DeadlineFields form={form} type={type} />
    </FormSheet>
  );
}

export function EditObligation({
  obligation,
  onClose,
}: {
  obligation: Obligation;
  onClose(): void;
}): ReactNode {
  const { id, type, periodLabel, dueDate, note, rule } = obligation;
  const update = useChange('updateObligation');
  const withVersion = useEditVersion(obligation.version);
  const form = useForm({
    schema: newObligation,
    defaults: { type, periodLabel, dueDate, note },
    async onSubmit(_values, changed) {
      await withVersion((version) =>
        update(
          { params: { obligationId: id }, body: { ...changed, version } },
          about(obligation, 'Edit', 'Deadline saved'),
        ),
      );
      onClose();
    },
  });
  return (
    <FormSheet title="Edit deadline" form={form} submitLabel="Save" onClose={onClose}>
      <DeadlineFields
        form={form}
        type={type}
        dateHint={rule ? 'A date that you set is kept, whatever the rules or the register say.' : undefined}
      />
    </FormSheet>
  );
}
