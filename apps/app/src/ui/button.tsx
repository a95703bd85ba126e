import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Colours, RADIUS, TARGET, useColours } from './theme';
import { Touchable } from './touchable';

type Colour = keyof Colours;

const KINDS = {
  primary: { ink: 'onAccent', ground: 'accent', hover: 'accent', edge: 'accent' },
  danger: { ink: 'onAccent', ground: 'bad', hover: 'bad', edge: 'bad' },
  secondary: { ink: 'text', ground: 'surface', hover: 'hover', edge: 'border' },
  plain: { ink: 'accent', ground: undefined, hover: 'accentWash', edge: undefined },
} satisfies Record<string, Record<string, Colour | undefined>>;

const DISABLED = { ink: 'muted', ground: 'mutedWash', hover: 'mutedWash', edge: 'mutedWash' } as const;

interface ButtonProps {
  label: string;
  /** Said by a screen reader in place of the label, where many buttons share one. */
  fullLabel?: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  href?: string;
  isBusy?: boolean;
  /** Say why beside it, and when that will change. */
  isDisabled?: boolean;
  onPress?(): void;
}

export function Button({
  label,
  fullLabel,
  kind = 'secondary',
  icon,
  href,
  isBusy,
  isDisabled,
  onPress,
}: ButtonProps): ReactNode {
  const colours = useColours();
  const { ink, ground, hover, edge } = isDisabled ? DISABLED : KINDS[kind];
  return (
    <Touchable
      href={isDisabled ? undefined : href}
      disabled={isDisabled}
      aria-label={fullLabel ?? label}
      aria-busy={isBusy}
      // Still enabled while busy, so that keyboard focus stays on it.
      onPress={() => !isBusy && onPress?.()}
      ground={ground}
      hoverGround={hover}
      box={[styles.button, edge ? { borderColor: colours[edge] } : styles.plain]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={16} color={colours[ink]} />}
      {icon && !isBusy && <Icon name={icon} colour={ink} size={16} />}
      <Text size="small" strong centred colour={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton(props: { label: string; icon: IconName; onPress(): void }): ReactNode {
  return (
    <Touchable aria-label={props.label} onPress={props.onPress} box={styles.square}>
      <Icon name={props.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    outlineOffset: 2,
  },
  plain: { borderWidth: 0, paddingHorizontal: 12 },
  square: { width: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
