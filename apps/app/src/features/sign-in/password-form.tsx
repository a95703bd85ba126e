import { credentials, type Portal } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { useSession } from '@/state/store';
import { Button } from '@/ui/button';
import { FormFailure, SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { DemoAccounts } from './demo-accounts';
import { Entrance } from './entrance';
import { mayHaveCode, useAskForLink } from './use-ask-for-link';
import { useWayIn } from './use-way-in';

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
  const askForLink = useAskForLink();
  const { attempt, secondStep } = useWayIn(session.begin);
  const [isSending, setIsSending] = useState(false);
  const form = useForm({
    schema: credentials,
    defaults: { email, password: '' },
    onSubmit: (values) => attempt((arrival) => signIn({ body: { ...values, ...arrival } })),
  });

  async function checkedEmail(): Promise<string | null> {
    form.clearErrors();
    return (await form.trigger('email', { shouldFocus: true })) ? form.getValues('email').trim() : null;
  }

  async function sendLink(): Promise<void> {
    const address = await checkedEmail();
    if (!address) return;
    setIsSending(true);
    await askForLink(address).then(() => onLinkSent(address), form.showFailure);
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
      {!isSending && mayHaveCode() && (
        <Button
          kind="plain"
          label="I already have a code"
          onPress={() => checkedEmail().then((address) => address && onLinkSent(address))}
        />
      )}
      <Button
        kind="plain"
        label="Forgotten your password?"
        onPress={() => onForgot(form.getValues('email'))}
      />
      {onChangeAddress && <Button kind="plain" label="Use another firm’s portal" onPress={onChangeAddress} />}
      {portal?.demo && <DemoAccounts demo={portal.demo} onPick={tryDemo} />}
      {secondStep}
    </Entrance>
  );
}
