import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { FONT_FAMILY } from '@/platform/fonts';
import { Column } from '../layout';
import { Text } from '../text';
import { RADIUS, useColours } from '../theme';

/** Written in longhand, since the web's date input takes it as plain CSS. */
export function useInputStyle(isInvalid: boolean): TextStyle {
  const colours = useColours();
  return {
    minHeight: 46,
    paddingTop: 10,
    paddingBottom: 10,
    paddingLeft: 12,
    paddingRight: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: isInvalid ? colours.bad : colours.border,
    backgroundColor: colours.surface,
    color: colours.text,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
  };
}

interface FieldProps {
  label?: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  /** The id by which the control points to its hint or error. */
  noteId?: string;
  children: ReactNode;
}

/** A label, a control, and its error or hint. */
export function Field({ label, isOptional, hint, error, noteId, children }: FieldProps): ReactNode {
  return (
    <Column gap={4}>
      {label && (
        <Text size="small" strong>
          {label}
          {isOptional && (
            <Text size="small" colour="muted" style={{ fontWeight: '400' }}>
              {' (optional)'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {(error ?? hint) && (
        <Text
          key={error}
          id={noteId}
          role={error ? 'alert' : undefined}
          size="caption"
          colour={error ? 'bad' : 'muted'}
        >
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}
