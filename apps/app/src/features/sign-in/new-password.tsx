import { MIN_PASSWORD_LENGTH, newPassword } from '@portal/contract';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useWrite } from '@/state/requests';
import { FormFailure, SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { useEnter } from './use-enter';
import { useWayIn } from './use-way-in';

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters. Three random words work well.`;

const schema = z.object({ password: newPassword });

export function NewPassword(props: {
  route: 'acceptInvitation' | 'resetPassword';
  token: string;
  submitLabel: string;
}): ReactNode {
  const choose = useWrite(props.route);
  const { attempt, secondStep } = useWayIn(useEnter());
  const form = useForm({
    schema,
    defaults: { password: '' },
    onSubmit: ({ password }) =>
      attempt((arrival) => choose({ body: { token: props.token, password, ...arrival } })),
  });
  return (
    <>
      <TextField
        form={form}
        name="password"
        label="New password"
        kind="newPassword"
        hint={PASSWORD_HINT}
        autoFocus
      />
      <FormFailure form={form} />
      <SubmitButton form={form} label={props.submitLabel} />
      {secondStep}
    </>
  );
}
