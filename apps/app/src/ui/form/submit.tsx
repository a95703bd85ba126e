import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../button';
import { Notice } from '../notice';
import type { Form } from './use-form';

export function FormFailure<Values extends FieldValues>({ form }: { form: Form<Values> }): ReactNode {
  return form.failure ? <Notice tone="bad">{form.failure}</Notice> : null;
}

export function SubmitButton<Values extends FieldValues>({
  form,
  label,
}: {
  form: Form<Values>;
  label: string;
}): ReactNode {
  return <Button kind="primary" label={label} isBusy={form.formState.isSubmitting} onPress={form.submit} />;
}
