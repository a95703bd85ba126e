import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { useInputStyle } from '@/ui/form/field';
import { useColours, useWidth } from '@/ui/theme';

interface MessageBoxProps {
  ref: Ref<TextInput>;
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(text: string): void;
  onSend(): void;
}

const isWeb = Platform.OS === 'web';
const GROWS_IN_BROWSER = { fieldSizing: 'content' } as TextStyle;

/** Grows with its text. At a desk Enter sends and Shift+Enter starts a line; on a phone Enter starts a line. */
export function MessageBox({ ref, label, value, isInvalid, onChange, onSend }: MessageBoxProps): ReactNode {
  const isAtDesk = useWidth().isWide && isWeb;

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent &
      TextInputKeyPressEvent['nativeEvent'];
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextInput
      ref={ref}
      multiline
      numberOfLines={isWeb ? 1 : undefined}
      aria-label={label}
      aria-invalid={isInvalid}
      placeholder={label}
      placeholderTextColor={useColours().muted}
      value={value}
      onChangeText={onChange}
      onKeyPress={isAtDesk ? onKeyPress : undefined}
      autoFocus={isAtDesk}
      style={[useInputStyle(isInvalid), styles.box, isWeb && GROWS_IN_BROWSER]}
    />
  );
}

const styles = StyleSheet.create({ box: { flex: 1, minHeight: 44, maxHeight: 148, lineHeight: 22 } });
