import { type ReactNode, useId, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { IconButton } from '../button';
import { Column } from '../layout';
import { Field, useInputStyle } from './field';
import type { Form } from './use-form';

const literal = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill for each kind of text. */
const KINDS = {
  text: { autoComplete: 'off' },
  paragraph: { multiline: true, numberOfLines: 4, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false },
  email: { ...literal, inputMode: 'email', autoComplete: 'off' },
  username: { ...literal, inputMode: 'email', autoComplete: 'username' },
  password: { ...literal, autoComplete: 'current-password' },
  newPassword: { ...literal, autoComplete: 'new-password' },
  /** Not the portal's own, so password managers should neither offer nor save it. */
  filePassword: { ...literal, autoComplete: 'off' },
  code: { ...literal, autoCapitalize: 'characters', autoComplete: 'one-time-code' },
  digitCode: { ...literal, inputMode: 'numeric', autoComplete: 'one-time-code' },
  reference: { ...literal, autoCapitalize: 'characters', autoComplete: 'off' },
  digits: { ...literal, inputMode: 'numeric', autoComplete: 'off' },
  decimal: { ...literal, inputMode: 'decimal', autoComplete: 'off' },
  url: { ...literal, inputMode: 'url', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface FieldOf<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

export function TextField<Values extends FieldValues>(
  props: FieldOf<Values> & { kind?: keyof typeof KINDS; autoFocus?: boolean },
): ReactNode {
  const { form, name, kind = 'text', autoFocus, ...frame } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const noteId = useId();
  const isSecret = kind === 'password' || kind === 'newPassword' || kind === 'filePassword';
  return (
    <Field {...frame} error={fieldState.error?.message} noteId={noteId}>
      <Column justify="center">
        <TextInput
          {...KINDS[kind]}
          ref={field.ref}
          aria-label={frame.label}
          aria-invalid={fieldState.invalid}
          aria-describedby={noteId}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          // Passing through an empty field is not a mistake yet.
          onBlur={() => field.value && field.onBlur()}
          onSubmitEditing={kind === 'paragraph' ? undefined : form.submit}
          secureTextEntry={isSecret && !isRevealed}
          autoFocus={autoFocus}
          style={[
            useInputStyle(fieldState.invalid),
            isSecret && { paddingRight: 48 },
            kind === 'paragraph' && { minHeight: 96 },
          ]}
        />
        {isSecret && (
          <Column style={{ position: 'absolute', right: 1 }}>
            <IconButton
              label={isRevealed ? 'Hide password' : 'Show password'}
              icon={isRevealed ? 'hide' : 'show'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </Column>
        )}
      </Column>
    </Field>
  );
}
