import { zodResolver } from '@hookform/resolvers/zod';
import type { ErrorReply } from '@portal/contract';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useForm as useHookForm,
} from 'react-hook-form';
import type { z } from 'zod';

export interface Form<Values extends FieldValues> extends Omit<UseFormReturn<Values>, 'handleSubmit'> {
  submit(): void;
  /** A failure that belongs to no one field. */
  failure: string | undefined;
  /** Puts the server's refusal beside the fields that it names. */
  showFailure(error: unknown): void;
}

interface FormOptions<Values extends FieldValues, Output> {
  /** The contract's own schema, so the form and the server check by the same rules. */
  schema: z.ZodType<Output, Values>;
  defaults: DefaultValues<NoInfer<Values>>;
  /** `changed` holds only what differs from the defaults. A rejection is shown, and the input is kept. */
  onSubmit(values: Output, changed: Partial<Output>): Promise<unknown>;
}

export function useForm<Values extends FieldValues, Output extends FieldValues>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const { handleSubmit, ...form } = useHookForm<Values, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaults,
    mode: 'onTouched',
  });
  const { errors, dirtyFields, isSubmitting } = form.formState;

  function showFailure(error: unknown): void {
    const { message, fields = {} } = error as ErrorReply;
    const named = Object.entries(fields).filter(([name]) => name in form.getValues());
    for (const [name, text] of named)
      form.setError(name as Path<Values>, { message: text }, { shouldFocus: true });
    if (named.length === 0) form.setError('root.failure', { message });
  }

  const submit = handleSubmit(async (values) => {
    const changed = Object.entries(values).filter(([name]) => name in dirtyFields);
    await options.onSubmit(values, Object.fromEntries(changed) as Partial<Output>).catch(showFailure);
  });

  return {
    ...(form as unknown as UseFormReturn<Values>),
    submit: () => void (!isSubmitting && submit()),
    failure: errors.root?.failure?.message,
    showFailure,
  };
}
