import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from './chips';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';
import { RADIUS, useColours } from './theme';
import { Touchable } from './touchable';

interface SelectButtonProps {
  label: string;
  shown: string;
  /** A filter is drawn as a chip, lit while it narrows its list. Otherwise it is drawn as a field. */
  filter?: 'on' | 'off';
  onPress(): void;
}

/** Shows a choice, and opens the means to change it. */
export function SelectButton({ label, shown, filter, onPress }: SelectButtonProps): ReactNode {
  const colours = useColours();
  const look = {
    on: { edge: colours.accent, ink: 'accent' },
    off: { edge: colours.hairline, ink: 'muted' },
    field: { edge: colours.border, ink: 'text' },
  } as const;
  const { edge, ink } = look[filter ?? 'field'];
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      ground={filter === 'on' ? 'accentWash' : 'surface'}
      box={[styles.button, { borderColor: edge }]}
    >
      <Text size={filter ? 'small' : 'body'} strong={Boolean(filter)} colour={ink} numberOfLines={1}>
        {shown}
      </Text>
      <Icon name="down" size={16} />
    </Touchable>
  );
}

interface SelectProps<Value> extends Pick<SelectButtonProps, 'label' | 'filter'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One choice from a list that is too long to keep in view. */
export function Select<Value extends string | undefined>({
  options,
  value,
  onChange,
  ...button
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? String(value);
  return (
    <>
      <SelectButton {...button} shown={shown} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={button.label} onClose={() => setIsOpen(false)} isFlush>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              isCurrent={option.value === value}
              trailing={option.value === value && <Icon name="check" colour="accent" />}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
