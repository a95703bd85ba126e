import { type ErrorReply, type SignedIn, signInCode } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button } from '@/ui/button';
import { FormFailure, SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Entrance } from './entrance';
import { NotAdded } from './not-added';
import { type SignInRequest, useWayIn } from './use-way-in';

const schema = z.object({ code: signInCode });

interface CodeFormProps {
  title: string;
  lead: string;
  redeem(code: string): SignInRequest;
  onSignedIn(signedIn: SignedIn): Promise<void>;
  onBack(): void;
}

export function CodeForm({ title, lead, redeem, onSignedIn, onBack }: CodeFormProps): ReactNode {
  const [isUnknown, setIsUnknown] = useState(false);
  const { attempt, secondStep } = useWayIn(onSignedIn);
  const form = useForm({
    schema,
    defaults: { code: '' },
    onSubmit: ({ code }) =>
      attempt(redeem(code)).catch((error: ErrorReply) => {
        if (error.code !== 'not_invited') throw error;
        setIsUnknown(true);
      }),
  });

  if (isUnknown) return <NotAdded onBack={onBack} />;
  return (
    <Entrance title={title} lead={lead}>
      <TextField form={form} name="code" label="Code" kind="code" hint="It looks like ABCD-2345." autoFocus />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Sign in" />
      <Button kind="plain" label="Back to sign in" onPress={onBack} />
      {secondStep}
    </Entrance>
  );
}
