import { signInRoutes } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { FormFailure, SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Entrance } from './entrance';
import { mayHaveCode, useAskForLink } from './use-ask-for-link';

const schema = signInRoutes.requestSignInLink.body.pick({ email: true });

interface LinkFormProps {
  email: string;
  onLinkSent(email: string): void;
  onUsePassword(email: string): void;
}

/** The way in that asks for nothing but an address. */
export function LinkForm({ email, onLinkSent, onUsePassword }: LinkFormProps): ReactNode {
  const askForLink = useAskForLink();
  const [hasAskedAlready] = useState(mayHaveCode);
  const form = useForm({
    schema,
    defaults: { email },
    onSubmit: (values) => askForLink(values.email).then(() => onLinkSent(values.email)),
  });

  async function turnToCode(): Promise<void> {
    if (await form.trigger('email', { shouldFocus: true })) onLinkSent(form.getValues('email').trim());
  }

  return (
    <Entrance
      title="Confirm that it is you"
      lead="You need no password and no app. We will send you a link that opens your checklist."
    >
      <TextField
        form={form}
        name="email"
        label="E-mail"
        kind="username"
        hint="The address that we wrote to."
      />
      <FormFailure form={form} />
      <SubmitButton form={form} label="E-mail me a sign-in link" />
      {hasAskedAlready && <Button kind="plain" label="I already have a code" onPress={turnToCode} />}
      <Button kind="plain" label="Use my password" onPress={() => onUsePassword(form.getValues('email'))} />
    </Entrance>
  );
}
