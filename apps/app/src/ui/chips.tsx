import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tabStop } from '@/platform/arrow-keys';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, useColours } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** One choice from a few, all in view. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactNode {
  const colours = useColours();
  const stop = options.find((option) => option.value === value) ?? options[0];
  return (
    <Row role="radiogroup" aria-label={label} wrap gap={8}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            {...tabStop(option === stop)}
            onPress={() => onChange(option.value)}
            ground={isChosen ? 'accentWash' : 'surface'}
            hoverGround={isChosen ? 'accentWash' : 'hover'}
            box={[styles.chip, { borderColor: isChosen ? colours.accent : colours.hairline }]}
          >
            <Text size="small" strong colour={isChosen ? 'accent' : 'muted'}>
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text size="small" figure colour={isChosen ? 'accent' : 'muted'}>
                {option.count.toLocaleString('en-GB')}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
