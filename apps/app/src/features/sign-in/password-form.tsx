import { credentials, type Portal } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { useSession } from '@/state/store';
import { Button } from '@/ui/button';
import { FormFailure, SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { DemoAccounts } from './demo-accounts';
import { deviceSecret } from './device-secret';
import { Entrance } from './entrance';

interface PasswordFormProps {
  portal: Portal | undefined;
  email: string;
  onLinkSent(email: string): void;
  onForgot(email: string): void;
  onChangeAddress?(): void;
}

export function PasswordForm({
  portal,
  email,
  onLinkSent,
  onForgot,
  onChangeAddress,
}: PasswordFormProps): ReactNode {
  const session = useSession();
  const signIn = useWrite('signIn');
  const requestLink = useWrite('requestSignInLink');
  const [isSending, setIsSending] = useState(false);
  const form = useForm({
    schema: credentials,
    defaults: { email, password: '' },
    onSubmit: (body) => signIn({ body }).then(session.begin),
  });

  async function sendLink(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const address = form.getValues('email').trim();
    setIsSending(true);
    await requestLink({ body: { email: address, deviceSecret: deviceSecret() } }).then(
      () => onLinkSent(address),
      form.showFailure,
    );
    setIsSending(false);
  }

  function tryDemo(address: string): void {
    form.setValue('email', address);
    form.setValue('password', portal?.demo?.password ?? '');
    form.submit();
  }

  return (
    <Entrance title="Sign in" lead="Use the address that your firm has for you.">
      <TextField form={form} name="email" label="E-mail" kind="username" />
      <TextField form={form} name="password" label="Password" kind="password" />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Sign in" />
      <Button label="E-mail me a sign-in link" icon="mail" isBusy={isSending} onPress={sendLink} />
      <Button
        kind="plain"
        label="Forgotten your password?"
        onPress={() => onForgot(form.getValues('email'))}
      />
      {onChangeAddress && <Button kind="plain" label="Use another firm’s portal" onPress={onChangeAddress} />}
      {portal?.demo && <DemoAccounts demo={portal.demo} onPick={tryDemo} />}
    </Entrance>
  );
}
