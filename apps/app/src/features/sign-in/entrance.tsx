import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { portalAddress } from '@/platform/portal-address';
import { useRead } from '@/state/requests';
import { Column, Row } from '@/ui/layout';
import { Mark } from '@/ui/mark';
import { usePageTitle } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { useColours, useWidth } from '@/ui/theme';
import { useFirmAccent } from '../firm/use-firm-accent';
import { Toast } from '../shell/toast';

/** The frame of every screen that is seen before signing in. */
export function Entrance({
  title,
  lead,
  children,
}: {
  title: string;
  lead?: string;
  children?: ReactNode;
}): ReactNode {
  const { isWide } = useWidth();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  useFirmAccent();
  const firmName = useRead('getPortal', portalAddress.get() ? {} : null).data?.firmName;
  usePageTitle(title);

  const brand = (
    <Column
      role="banner"
      justify="space-between"
      style={[
        { backgroundColor: colours.brand },
        isWide ? styles.panel : [styles.band, { paddingTop: insets.top + 20 }],
      ]}
    >
      {isWide && (
        <Column style={styles.backdrop}>
          <Mark size={560} isFaint />
        </Column>
      )}
      <Row>
        <Mark size={28} />
        <Text strong colour="onBrand">
          {firmName ?? 'Client Portal'}
        </Text>
      </Row>
      {isWide && (
        <Column gap={12} style={{ maxWidth: 380 }}>
          <Text size="display" strong colour="onBrand">
            {'Know what is due,\nand when.'}
          </Text>
          <Text colour="onBrandMuted">
            Every deadline for you and your companies, kept up to date by your accountant.
          </Text>
        </Column>
      )}
    </Column>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, flexDirection: isWide ? 'row' : 'column' }}>
      {brand}
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1, backgroundColor: colours.surface }}
        contentContainerStyle={[
          styles.page,
          { paddingBottom: insets.bottom + 32 },
          isWide && { justifyContent: 'center' },
        ]}
      >
        <Column gap={16} style={styles.form}>
          <Column gap={4} style={{ marginBottom: 4 }}>
            <Heading level={1}>{title}</Heading>
            {lead && <Text colour="muted">{lead}</Text>}
          </Column>
          {children}
        </Column>
      </ScrollView>
      <Toast />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  panel: { width: '42%', padding: 48, overflow: 'hidden' },
  band: { padding: 24, paddingBottom: 20 },
  backdrop: { position: 'absolute', right: -200, top: 40 },
  page: { flexGrow: 1, alignItems: 'center', padding: 24, paddingTop: 32 },
  form: { width: '100%', maxWidth: 400 },
});
