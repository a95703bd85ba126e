import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { DrawingProps } from './drawing.types';

export function Drawing({ width, height, shapes, isCentred }: DrawingProps): ReactNode {
  return (
    <Canvas style={{ width, height }}>
      <Group transform={isCentred ? [{ translateX: width / 2 }, { translateY: height / 2 }] : []}>
        {shapes.map(({ key, path, colour }) => (
          <Path key={key} path={path} color={colour} />
        ))}
      </Group>
    </Canvas>
  );
}
