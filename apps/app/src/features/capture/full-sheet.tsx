import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Column } from '@/ui/layout';
import { useCountAsOpenSheet } from '@/ui/open-sheets';
import { SheetFooter, SheetHeader } from '@/ui/sheet';
import { useColours, useWidth } from '@/ui/theme';

interface FullSheetProps {
  /** What a screen reader calls it, whichever title is showing. */
  name: string;
  title: string;
  closeLabel?: string;
  onShow?(): void;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The whole screen on a phone, and a tall dialog on a wide one. */
export function FullSheet({
  name,
  title,
  closeLabel,
  onShow,
  onClose,
  footer,
  children,
}: FullSheetProps): ReactNode {
  const { isWide } = useWidth();
  useCountAsOpenSheet();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearOfEdges = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <Column flex={1} style={[{ backgroundColor: useColours().scrim }, isWide && styles.wideGround]}>
        <Card flex={1} style={isWide ? styles.dialog : [styles.screen, clearOfEdges]}>
          <SheetHeader title={title} closeLabel={closeLabel} onClose={onClose} />
          {children}
          <SheetFooter>{footer}</SheetFooter>
        </Card>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  wideGround: { alignItems: 'center', justifyContent: 'center', padding: 32 },
  dialog: { width: 720, maxHeight: 860 },
  screen: { borderWidth: 0, borderRadius: 0 },
});
