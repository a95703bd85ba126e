import { passwordChange } from '@portal/contract';
import type { ReactNode } from 'react';
import { useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { CheckField } from '@/ui/form/choice-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { PASSWORD_HINT } from '../sign-in/new-password';
import { NO_PROOF, ProofFields } from './proof-fields';

export function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const changePassword = useWrite('changePassword');
  const toast = useToast();
  const form = useForm({
    schema: passwordChange,
    defaults: { ...NO_PROOF, password: '', endsOtherSessions: true },
    async onSubmit(body) {
      await changePassword({ body });
      toast('Password saved');
      onClose();
    },
  });
  return (
    <FormSheet title="Choose a new password" form={form} submitLabel="Save password" onClose={onClose}>
      <ProofFields form={form} />
      <TextField form={form} name="password" label="New password" kind="newPassword" hint={PASSWORD_HINT} />
      <CheckField form={form} name="endsOtherSessions" label="Sign me out on my other devices" />
    </FormSheet>
  );
}
