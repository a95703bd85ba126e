import type { ReactNode } from 'react';
import type { DrawingProps } from './drawing.types';

/** SVG, because Skia on the web paints seconds later and needs WebGL. */
export function Drawing({ width, height, shapes, isCentred }: DrawingProps): ReactNode {
  const origin = isCentred ? `${-width / 2} ${-height / 2}` : '0 0';
  return (
    <svg width={width} height={height} viewBox={`${origin} ${width} ${height}`} aria-hidden="true">
      {shapes.map(({ key, path, colour }) => (
        <path key={key} d={path} fill={colour} />
      ))}
    </svg>
  );
}
