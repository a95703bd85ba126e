import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { DrawingProps } from './drawing.types';

export function Drawing({ width, height, shapes, scale = 1, isCentred }: DrawingProps): ReactNode {
  const toOrigin = isCentred ? [{ translateX: width / 2 }, { translateY: height / 2 }] : [];
  return (
    <Canvas style={{ width, height }}>
      <Group transform={[...toOrigin, { scale }]} strokeCap="round" strokeJoin="round">
        {shapes.map(({ key, path, colour, lineWidth }) => (
          <Path
            key={key}
            path={path}
            color={colour}
            style={lineWidth ? 'stroke' : 'fill'}
            strokeWidth={lineWidth}
          />
        ))}
      </Group>
    </Canvas>
  );
}
