import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GLYPHS } from './glyphs';
import { type Colours, useColours } from './theme';

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  colour?: keyof Colours;
  size?: number;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, colour = 'muted', size = 20 }: IconProps): ReactNode {
  const Glyph = GLYPHS[name];
  const colours = useColours();
  return (
    <View aria-hidden>
      <Glyph color={colours[colour]} size={size} />
    </View>
  );
});
