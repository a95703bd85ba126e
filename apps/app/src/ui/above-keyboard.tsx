import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills its parent, less whatever the keyboard covers. A browser resizes the page by itself. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<View>(null);
  // KeyboardAvoidingView knows only its place in its parent, and banners above it come and go.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={styles.fill}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
