import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tabStop } from '@/platform/arrow-keys';
import { isShiftHeld } from '@/platform/row-keys';
import { Icon } from '@/ui/icon';
import { TARGET, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface TickBoxProps {
  label: string;
  state: boolean | 'mixed';
  /** In a row, Space ticks it from the row itself. */
  isInRow?: boolean;
  onPress(isShiftHeld: boolean): void;
}

export function TickBox({ label, state, isInRow, onPress }: TickBoxProps): ReactNode {
  const { accent, border, surface, onAccent } = useColours();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={state}
      {...tabStop(!isInRow)}
      onPress={(event) => onPress(isShiftHeld(event))}
      box={styles.target}
    >
      <View
        style={[
          styles.box,
          { borderColor: state ? accent : border, backgroundColor: state ? accent : surface },
        ]}
      >
        {state === true && <Icon name="check" colour="onAccent" size={14} />}
        {state === 'mixed' && <View style={{ width: 10, height: 2, backgroundColor: onAccent }} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TARGET + 4, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 20,
    height: 20,
    borderWidth: 1,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
