import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, useColours } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Takes the space that its neighbours leave, in this proportion. */
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  padding?: number;
}

export function Column({ gap, flex, align, justify, padding, style, ...rest }: BoxProps): ReactNode {
  return (
    <View {...rest} style={[{ gap, flex, padding, alignItems: align, justifyContent: justify }, style]} />
  );
}

export function Row({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={12}
      align="center"
      {...rest}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Card({ style, ...rest }: BoxProps): ReactNode {
  const { surface, hairline } = useColours();
  const frame: ViewStyle = {
    backgroundColor: surface,
    borderColor: hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  };
  return <Column {...rest} style={[frame, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColours().hairline }} />;
}

/** Rows with a hairline between each and the next. */
export function Divided<Item extends { id: string }>(props: {
  items: readonly Item[];
  children(item: Item): ReactNode;
}): ReactNode {
  return props.items.map((item, index) => (
    <View key={item.id}>
      {index > 0 && <Divider />}
      {props.children(item)}
    </View>
  ));
}
