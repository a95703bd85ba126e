import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A setting that takes effect at once. The whole row is its target. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const colours = useColours();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} box={styles.row}>
      <Column flex={1}>
        <Text strong>{title}</Text>
        {Boolean(subtitle) && (
          <Text size="small" colour="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      <Column
        align={isOn ? 'flex-end' : 'flex-start'}
        style={[styles.track, { backgroundColor: isOn ? colours.accent : colours.border }]}
      >
        <View style={[styles.thumb, { backgroundColor: colours.surface }]} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  track: { width: 48, padding: 4, borderRadius: 14 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
