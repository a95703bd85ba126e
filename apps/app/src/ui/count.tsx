import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './text';
import { useColours } from './theme';

const MOST_SHOWN = 99;

interface CountProps {
  count: number;
  /** Said by a screen reader, such as "3 unread". */
  label: string;
  id?: string;
  isOnBrand?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** How many things wait. It draws nothing for none. */
export function Count({ count, label, id, isOnBrand, style }: CountProps): ReactNode {
  const colours = useColours();
  if (count === 0) return null;
  const backgroundColor = isOnBrand ? colours.onBrand : colours.accent;
  return (
    <View id={id} accessible role="img" aria-label={label} style={[styles.pill, { backgroundColor }, style]}>
      <Text
        size="caption"
        strong
        figure
        centred
        colour={isOnBrand ? 'brand' : 'onAccent'}
        maxFontSizeMultiplier={1.4}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 1, borderRadius: 12 },
});
