import { memo, type ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, useColours } from './theme';

function initials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Round for a person and square for a business. */
export const Avatar = memo(function Avatar({
  name,
  isPerson,
  size = 40,
}: {
  name: string;
  isPerson: boolean;
  size?: number;
}): ReactNode {
  const colours = useColours();
  const shape = { width: size, height: size, borderRadius: isPerson ? size / 2 : RADIUS.control };
  const tone = isPerson ? 'muted' : 'accent';
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[shape, { backgroundColor: colours[`${tone}Wash`] }]}
    >
      <Text size={size > 48 ? 'large' : 'caption'} strong colour={tone} allowFontScaling={false}>
        {initials(name)}
      </Text>
    </Column>
  );
});
