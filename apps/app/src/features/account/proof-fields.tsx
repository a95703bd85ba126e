import type { Proof } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import type { Path } from 'react-hook-form';
import { useRead, useWrite } from '@/state/requests';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { SecondFactorField } from '../sign-in/second-factor-field';

/** The defaults of a form that holds `ProofFields`. */
export const NO_PROOF: Proof = { currentPassword: undefined, mailCode: undefined, secondFactor: undefined };

function MailCodeField<Values extends Proof>({ form }: { form: Form<Values> }): ReactNode {
  const requestCode = useWrite('requestProofCode');
  const [progress, setProgress] = useState<'unsent' | 'sending' | 'sent'>('unsent');

  async function send(): Promise<void> {
    setProgress('sending');
    await requestCode({}).then(
      () => setProgress('sent'),
      (error) => {
        form.showFailure(error);
        setProgress('unsent');
      },
    );
  }

  const isSent = progress === 'sent';
  return (
    <Column gap={8}>
      <TextField
        form={form}
        name={'mailCode' as Path<Values>}
        label="Code from the e-mail"
        kind="code"
        hint={
          isSent
            ? 'Sent. It works for 10 minutes.'
            : 'You have no password, so we check by e-mail that it is you.'
        }
      />
      <Button
        icon="mail"
        label={isSent ? 'Send another code' : 'E-mail me a code'}
        isBusy={progress === 'sending'}
        onPress={send}
      />
    </Column>
  );
}

/** Asks the signed-in person for whatever shows that it is them. */
export function ProofFields<Values extends Proof>(props: {
  form: Form<Values>;
  factorLabel?: string;
}): ReactNode {
  const { form, factorLabel } = props;
  return (
    <Loaded from={useRead('getAccount', {})}>
      {({ hasPassword, hasTwoFactor }) => (
        <>
          {hasPassword ? (
            <TextField
              form={form}
              name={'currentPassword' as Path<Values>}
              label="Your current password"
              kind="password"
            />
          ) : (
            <MailCodeField form={form} />
          )}
          {hasTwoFactor && <SecondFactorField form={form} label={factorLabel} />}
        </>
      )}
    </Loaded>
  );
}
