import { type Entity, newThread, type Obligation } from '@portal/contract';
import { isStaff, taskName } from '@portal/domain';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useIdentity } from '@/state/store';
import { CheckField, ChoiceField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ownName } from '../switcher/current-entity';
import { useStartThread } from './unsent';
import { threadsPath } from './wording';

export type Addressee = Pick<Entity, 'id' | 'name' | 'kind' | 'clients' | 'accountant'>;

const KINDS = [
  { value: 'message', label: 'Message to the client' },
  { value: 'note', label: 'Internal note' },
] as const;

const clientForm = newThread
  .pick({ subject: true, text: true })
  .extend({ kind: z.enum(['message', 'note']), isChosen: z.record(z.string(), z.boolean().optional()) });
const staffForm = clientForm.refine(
  ({ kind, isChosen }) => kind === 'note' || Object.values(isChosen).some(Boolean),
  {
    path: ['kind'],
    error: 'Choose at least one client to write to.',
  },
);

interface NewThreadProps {
  entity: Addressee;
  obligation?: Obligation;
  onClose(): void;
}

export function NewThreadSheet({ entity, obligation, onClose }: NewThreadProps): ReactNode {
  const { userId, role } = useIdentity();
  const isForStaff = isStaff(role);
  const start = useStartThread(userId);
  const isBesideAnother = usePathname().includes('/messages/');
  const others = entity.clients.filter(({ id }) => id !== userId);
  const form = useForm({
    schema: isForStaff ? staffForm : clientForm,
    defaults: {
      subject: obligation ? taskName(obligation) : '',
      text: '',
      kind: isForStaff && others.length === 0 ? 'note' : 'message',
      // Where there is a choice to make, nobody is in until they are ticked.
      isChosen: Object.fromEntries(others.map(({ id }) => [id, isForStaff && others.length === 1])),
    },
    async onSubmit({ subject, text, kind, isChosen }) {
      const isInternal = kind === 'note';
      const chosen = others.filter(({ id }) => !isInternal && isChosen[id]);
      const threadId = await start(
        {
          entityId: entity.id,
          obligationId: obligation?.id,
          subject,
          text,
          isInternal,
          memberIds: chosen.map(({ id }) => id),
        },
        {
          entityName: entity.name,
          entityKind: entity.kind,
          members: chosen.map(({ id, name }) => ({ id, name, isStaff: false })),
        },
      );
      onClose();
      (isBesideAnother ? router.replace : router.navigate)(`${threadsPath(role)}/${threadId}`);
    },
  });
  const isNote = useWatch({ control: form.control, name: 'kind' }) === 'note';

  return (
    <FormSheet
      title={isNote ? 'New internal note' : 'New message'}
      form={form}
      submitLabel={isNote ? 'Add note' : 'Send'}
      onClose={onClose}
    >
      <Text size="small" colour="muted">
        {isForStaff
          ? `About ${entity.name}`
          : `To ${entity.accountant?.name ?? 'your accountant'}, about ${ownName(entity)}`}
      </Text>
      {isForStaff && (
        <ChoiceField
          form={form}
          name="kind"
          label="Kind"
          options={KINDS}
          hint={isNote ? 'No client can ever see this thread.' : undefined}
        />
      )}
      {!isNote && others.length > 0 && (
        <Field label={isForStaff ? 'To' : 'Also include'} hint="Anyone you leave out cannot see this thread.">
          <Column>
            {others.map(({ id, name }) => (
              <CheckField key={id} form={form} name={`isChosen.${id}`} label={name} />
            ))}
          </Column>
        </Field>
      )}
      <TextField form={form} name="subject" label="Subject" />
      <TextField
        form={form}
        name="text"
        label={isNote ? 'Note' : 'Message'}
        kind="paragraph"
        hint="You can attach files once it is sent."
      />
    </FormSheet>
  );
}
