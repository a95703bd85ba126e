import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { FONT_FAMILY } from '@/platform/fonts';
import { type Colours, useColours } from './theme';

const sizes = StyleSheet.create({
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  large: { fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  display: { fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
});

const styles = StyleSheet.create({
  base: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  strong: { fontWeight: '600' },
  centred: { textAlign: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
});

interface TextProps extends NativeTextProps {
  size?: keyof typeof sizes;
  colour?: keyof Colours;
  strong?: boolean;
  centred?: boolean;
  /** Equal-width digits, for numbers that line up. */
  figure?: boolean;
}

export function Text({
  size = 'body',
  colour = 'text',
  strong,
  centred,
  figure,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = useColours()[colour];
  const variants = [strong && styles.strong, centred && styles.centred, figure && styles.figure];
  return <NativeText {...rest} style={[styles.base, sizes[size], variants, { color }, style]} />;
}

export function Heading({ level, ...rest }: TextProps & { level: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} strong size={level === 1 ? 'title' : 'body'} {...rest} />;
}
