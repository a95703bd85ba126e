import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { toastChanged } from '@/state/toast-slice';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, useColours, useWidth } from '@/ui/theme';

export function Toast(): ReactNode {
  const toast = useAppSelector((state) => state.toast);
  const dispatch = useAppDispatch();
  const colours = useColours();
  const bottom = useWidth().isWide ? 24 : 104;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastChanged(null)), toast.isFailure ? 10_000 : 4000);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return (
    <Column role="status" align="center" style={[styles.place, { bottom }]}>
      {toast && (
        <Row style={[styles.toast, { backgroundColor: toast.isFailure ? colours.bad : colours.text }]}>
          <Icon name={toast.isFailure ? 'alert' : 'check'} colour="surface" />
          <Text size="small" strong colour="surface">
            {toast.message}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 16, right: 16, pointerEvents: 'none' },
  toast: { maxWidth: '100%', paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADIUS.control },
});
