import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, useColours } from '@/ui/theme';

/** The dark ground that pictures are shown on. */
export function Stage({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  return <Column style={[styles.stage, { backgroundColor: useColours().brand }, style]}>{children}</Column>;
}

interface StageMessageProps {
  /** Above the words. */
  figure: ReactNode;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** Stands where a picture would be. */
export function StageMessage({ figure, title, detail, children }: StageMessageProps): ReactNode {
  return (
    <Column flex={1} align="center" justify="center" gap={16} padding={24}>
      {figure}
      <Column role="status" gap={4} style={{ maxWidth: 400 }}>
        <Text strong centred colour="onBrand">
          {title}
        </Text>
        {detail && (
          <Text size="small" centred colour="onBrandMuted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

interface StageLabelProps {
  icon?: IconName;
  label: string;
  children?: ReactNode;
}

/** A few words over a picture. */
export function StageLabel({ icon, label, children }: StageLabelProps): ReactNode {
  return (
    <Row gap={8} style={[styles.label, { backgroundColor: useColours().brandRaised }]}>
      {icon && <Icon name={icon} colour="onBrand" size={16} />}
      <Text size="caption" strong colour="onBrand">
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 200, borderRadius: RADIUS.card, overflow: 'hidden' },
  label: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADIUS.control },
});
