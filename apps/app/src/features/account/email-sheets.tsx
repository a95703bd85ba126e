import { emailChange, emailConfirmation } from '@portal/contract';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Text } from '@/ui/text';
import { NO_PROOF, ProofFields } from './proof-fields';

export function NewEmailSheet({ onSent, onClose }: { onSent(): void; onClose(): void }): ReactNode {
  const request = useWrite('requestEmailChange');
  const form = useForm({
    schema: emailChange,
    defaults: { ...NO_PROOF, email: '' },
    onSubmit: (body) => request({ body }).then(onSent),
  });
  return (
    <FormSheet title="Change your e-mail" form={form} submitLabel="Send a code" onClose={onClose}>
      <TextField
        form={form}
        name="email"
        label="New e-mail"
        kind="email"
        hint="We send a code there. Nothing changes until you enter it."
        autoFocus
      />
      <ProofFields form={form} />
    </FormSheet>
  );
}

export function ConfirmEmailSheet({ onClose }: { onClose(): void }): ReactNode {
  const address = useRead('getAccount', {}).data?.pendingEmail ?? 'your new address';
  const confirm = useWrite('confirmEmailChange');
  const cancel = useWrite('cancelEmailChange');
  const toast = useToast();
  const form = useForm({
    schema: emailConfirmation,
    defaults: { code: '' },
    async onSubmit(body) {
      toast(`You now sign in as ${(await confirm({ body })).email}`);
      onClose();
    },
  });
  return (
    <FormSheet
      title="Check your e-mail"
      form={form}
      submitLabel="Change e-mail"
      secondary={
        <Button label="Keep my address" onPress={() => cancel({}).then(onClose, form.showFailure)} />
      }
      onClose={onClose}
    >
      <Text>{`We have sent a code to ${address}. It works for 10 minutes.`}</Text>
      <TextField form={form} name="code" label="Code" kind="code" hint="It looks like ABCD-2345." autoFocus />
    </FormSheet>
  );
}
