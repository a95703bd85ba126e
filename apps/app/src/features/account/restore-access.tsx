import { emailChange, type Invitation, type Person } from '@portal/contract';
import type { ReactNode } from 'react';
import { useWrite } from '@/state/requests';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Text } from '@/ui/text';
import { NO_PROOF, ProofFields } from './proof-fields';

interface RestoreAccessProps {
  person: Person;
  onInvited(invitation: Invitation): void;
  onClose(): void;
}

export function RestoreAccess({ person, onInvited, onClose }: RestoreAccessProps): ReactNode {
  const restore = useWrite('restoreAccess');
  const form = useForm({
    schema: emailChange,
    defaults: { ...NO_PROOF, email: person.email },
    async onSubmit(body) {
      const invitation = await restore({ params: { userId: person.id }, body });
      onClose();
      onInvited(invitation);
    },
  });
  return (
    <FormSheet title="Restore access" form={form} submitLabel="Sign out and invite" onClose={onClose}>
      <Text>
        {`For when ${person.name} cannot get in, or someone else has. It removes their password, signs them out everywhere and invites them again. First make sure that it is really them who is asking, such as by ringing a number that you already hold.`}
      </Text>
      <TextField
        form={form}
        name="email"
        label="Their e-mail"
        kind="email"
        hint="Check it with them: an intruder may have changed it."
      />
      <ProofFields form={form} />
    </FormSheet>
  );
}
