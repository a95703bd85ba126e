import { type Person, personDetails } from '@portal/contract';
import type { ReactNode } from 'react';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';

export function EditPerson({ person, onClose }: { person: Person; onClose(): void }): ReactNode {
  const update = useWrite('updatePerson');
  const toast = useToast();
  const form = useForm({
    schema: personDetails,
    defaults: { name: person.name, email: person.email },
    async onSubmit(_values, changed) {
      await update({ params: { userId: person.id }, body: changed });
      toast(changed.email ? 'Saved. Now send a new invitation to this address.' : 'Saved');
      onClose();
    },
  });
  return (
    <FormSheet title="Edit person" form={form} submitLabel="Save" onClose={onClose}>
      <TextField form={form} name="name" label="Name" kind="name" />
      {!person.hasJoined && (
        <TextField
          form={form}
          name="email"
          label="E-mail"
          kind="email"
          hint="Changing it cancels the invitation that was sent."
        />
      )}
    </FormSheet>
  );
}
