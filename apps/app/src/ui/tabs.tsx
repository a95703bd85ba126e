import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tabStop } from '@/platform/arrow-keys';
import type { Option } from './chips';
import { Row } from './layout';
import { Text } from './text';
import { useColours, useWidth } from './theme';
import { Touchable } from './touchable';

interface TabsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Chooses which part of a screen shows under it. */
export function Tabs<Value extends string>({ label, options, value, onChange }: TabsProps<Value>): ReactNode {
  const colours = useColours();
  const { isWide } = useWidth();
  const stop = options.find((option) => option.value === value) ?? options[0];
  return (
    <Row
      role="tablist"
      aria-label={label}
      wrap
      gap={0}
      style={
        isWide ? { borderBottomWidth: 1, borderColor: colours.hairline } : { marginTop: -8, marginBottom: -4 }
      }
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const colour = isChosen ? 'accent' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            {...tabStop(option === stop)}
            onPress={() => onChange(option.value)}
            box={[styles.tab, { borderColor: isChosen ? colours.accent : 'transparent' }]}
          >
            <Text size="small" strong colour={colour}>
              {option.label}
            </Text>
            {Boolean(option.count) && (
              <Text size="small" figure colour={colour}>
                {option.count?.toLocaleString('en-GB')}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    marginBottom: -1,
    borderBottomWidth: 2,
  },
});
