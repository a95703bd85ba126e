import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NEVER_FOCUSED } from '@/platform/arrow-keys';
import { Button, IconButton } from './button';
import { Card, Column, Divider, Row } from './layout';
import { useCountAsOpenSheet } from './open-sheets';
import { Heading, Text } from './text';
import { useColours, useWidth } from './theme';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
  dialogWidth?: number;
  children: ReactNode;
}

export function SheetHeader(props: { title: string; closeLabel?: string; onClose(): void }): ReactNode {
  return (
    <Row justify="space-between" style={styles.header}>
      <Heading level={2} size="large">
        {props.title}
      </Heading>
      <IconButton label={props.closeLabel ?? 'Close'} icon="close" onPress={props.onClose} />
    </Row>
  );
}

export function SheetFooter({ children }: { children: ReactNode }): ReactNode {
  if (!children) return null;
  return (
    <>
      <Divider />
      <Column padding={16} gap={12}>
        {children}
      </Column>
    </>
  );
}

/** Tells a sheet that another has opened over it. */
const CoverSheet = createContext<(isCovered: boolean) => void>(() => {});

/** A sheet on a phone and a dialog on a wide screen. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isFlush,
  dialogWidth = 560,
  children,
}: SheetProps): ReactNode {
  const { isWide } = useWidth();
  const insets = useSafeAreaInsets();
  useCountAsOpenSheet();
  const [isCovered, setIsCovered] = useState(false);
  const coverOuter = use(CoverSheet);
  useEffect(() => {
    coverOuter(true);
    return () => coverOuter(false);
  }, [coverOuter]);
  const ground = { backgroundColor: useColours().scrim, paddingTop: insets.top + 24 };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.ground, ground, isWide && styles.wideGround]}>
        <Card
          style={
            isWide
              ? [styles.dialog, { width: dialogWidth }]
              : [styles.sheet, { paddingBottom: insets.bottom }]
          }
        >
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={isFlush ? styles.flush : styles.body}
          >
            <CoverSheet value={setIsCovered}>{children}</CoverSheet>
          </ScrollView>
          <SheetFooter>{footer}</SheetFooter>
        </Card>
        <Pressable aria-hidden {...NEVER_FOCUSED} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A sheet's buttons, the main one last. They share the width on a phone. */
export function SheetButtons({
  secondary,
  primary,
}: {
  secondary: ReactNode;
  primary: ReactNode;
}): ReactNode {
  const flex = useWidth().isWide ? undefined : 1;
  return (
    <Row justify="flex-end" align="stretch">
      <Column flex={flex}>{secondary}</Column>
      <Column flex={flex}>{primary}</Column>
    </Row>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something destructive. */
export function Confirm({ title, message, confirmLabel, onConfirm, onClose }: ConfirmProps): ReactNode {
  function confirm(): void {
    onClose();
    onConfirm();
  }
  const buttons = (
    <SheetButtons
      secondary={<Button label="Cancel" onPress={onClose} />}
      primary={<Button label={confirmLabel} kind="danger" onPress={confirm} />}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, justifyContent: 'flex-end' },
  wideGround: { justifyContent: 'flex-start', alignItems: 'center', paddingTop: 64 },
  dialog: { zIndex: 1, maxWidth: '96%', flexShrink: 1, marginBottom: 32 },
  sheet: { zIndex: 1, flexShrink: 1, borderWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { paddingLeft: 16, padding: 8 },
  body: { padding: 16, paddingTop: 4, gap: 16 },
  flush: { paddingBottom: 8 },
});
