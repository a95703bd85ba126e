import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { type Colours, TARGET, useColours } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Makes it a real link, which a browser can open in a new tab. */
  href?: string;
  replace?: boolean;
  /** Goes back to that screen as it was left, where it is open under this one. */
  dismissTo?: boolean;
  ground?: keyof Colours;
  hoverGround?: keyof Colours;
  /** Not named `style`, which `Link` would overwrite. */
  box?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Target({ ground, hoverGround = 'hover', box, ...rest }: TouchableProps): ReactNode {
  const colours = useColours();
  // react-native-web presses only buttons with the space bar.
  const spaceBar = rest['aria-checked'] !== undefined && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      (event.currentTarget as HTMLElement).click();
    },
  };
  return (
    <Pressable
      role="button"
      {...rest}
      {...spaceBar}
      style={({ pressed, hovered }) => {
        const shown = pressed || hovered ? hoverGround : ground;
        return [
          { minHeight: TARGET, opacity: pressed ? 0.75 : 1, outlineOffset: -2 },
          shown && { backgroundColor: colours[shown] },
          box,
        ];
      }}
    />
  );
}

/** Anything that can be tapped: big enough for a thumb, and showing hover and press. */
export function Touchable({ href, replace, dismissTo, ...rest }: TouchableProps): ReactNode {
  if (!href) return <Target {...rest} />;
  return (
    <Link href={href} replace={replace} dismissTo={dismissTo} asChild>
      <Target {...rest} />
    </Link>
  );
}
