import { type ReactNode, useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { askBeforeLeaving } from '@/platform/leaving';
import { Button } from '../button';
import { Sheet, SheetButtons } from '../sheet';
import { Text } from '../text';
import { FormFailure, SubmitButton } from './submit';
import type { Form } from './use-form';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: Form<Values>;
  submitLabel: string;
  /** For a form that holds something of value before anything is typed, such as a scan. */
  isPrecious?: boolean;
  dialogWidth?: number;
  /** Takes the place of Cancel. */
  secondary?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet. It asks before it throws away anything typed. */
export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>): ReactNode {
  const { title, form, submitLabel, onClose, children } = props;
  const [isAsking, setIsAsking] = useState(false);
  const { isDirty, errors, isSubmitted } = form.formState;
  const hasUnsavedWork = isDirty || Boolean(props.isPrecious);
  const close = (): void => (hasUnsavedWork ? setIsAsking(true) : onClose());
  useEffect(() => (hasUnsavedWork ? askBeforeLeaving(() => setIsAsking(true)) : undefined), [hasUnsavedWork]);
  const hasFieldErrors = isSubmitted && Object.keys(errors).some((name) => name !== 'root');

  const footer = isAsking ? (
    <>
      <Text strong role="alert">
        Discard what you have entered?
      </Text>
      <SheetButtons
        secondary={<Button label="Keep editing" onPress={() => setIsAsking(false)} />}
        primary={<Button label="Discard" kind="danger" onPress={onClose} />}
      />
    </>
  ) : (
    <>
      <FormFailure form={form} />
      {hasFieldErrors && (
        <Text size="small" colour="bad">
          Not saved yet. Check the fields marked above.
        </Text>
      )}
      <SheetButtons
        secondary={props.secondary ?? <Button label="Cancel" onPress={close} />}
        primary={<SubmitButton form={form} label={submitLabel} />}
      />
    </>
  );

  return (
    <Sheet title={title} onClose={close} footer={footer} dialogWidth={props.dialogWidth}>
      {children}
    </Sheet>
  );
}
