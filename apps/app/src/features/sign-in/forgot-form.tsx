import { signInRoutes } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { Button } from '@/ui/button';
import { FormFailure, SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Entrance } from './entrance';

export function ForgotForm({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const requestReset = useWrite('requestPasswordReset');
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    schema: signInRoutes.requestPasswordReset.body,
    defaults: { email },
    onSubmit: (body) => requestReset({ body }).then(() => setSentTo(body.email)),
  });
  const back = <Button kind="plain" label="Back to sign in" onPress={onBack} />;

  if (sentTo) {
    return (
      <Entrance
        title="Check your e-mail"
        lead={`If ${sentTo} has an account, a link to choose a new password is on its way.`}
      >
        {back}
      </Entrance>
    );
  }
  return (
    <Entrance title="Reset your password" lead="We will e-mail you a link to choose a new one.">
      <TextField form={form} name="email" label="E-mail" kind="username" autoFocus />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Send reset link" />
      {back}
    </Entrance>
  );
}
