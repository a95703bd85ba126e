import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColours } from './theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const colours = useColours();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 4, borderRadius: 2, backgroundColor: colours.hairline }}
    >
      <View style={{ width: `${percent}%`, height: 4, borderRadius: 2, backgroundColor: colours.accent }} />
    </View>
  );
}
