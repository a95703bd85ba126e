import { type ReactNode, useId } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { DateInput } from '@/platform/date-input';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { Field, useInputStyle } from './field';
import type { FieldOf } from './text-field';

export function DateField<Values extends FieldValues>({ form, name, ...frame }: FieldOf<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const noteId = useId();
  return (
    <Field {...frame} error={fieldState.error?.message} noteId={noteId}>
      <Row gap={4} align="flex-start">
        <Column flex={1}>
          <DateInput
            label={frame.label}
            value={field.value ?? null}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
            describedBy={noteId}
            boxStyle={useInputStyle(fieldState.invalid)}
          />
        </Column>
        {frame.isOptional && field.value && (
          <IconButton
            label={`Clear ${frame.label.toLowerCase()}`}
            icon="close"
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
