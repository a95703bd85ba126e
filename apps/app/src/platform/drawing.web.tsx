import type { ReactNode } from 'react';
import type { DrawingProps } from './drawing.types';

/** SVG, because Skia on the web paints seconds later and needs WebGL. */
export function Drawing({ width, height, shapes, scale = 1, isCentred }: DrawingProps): ReactNode {
  const origin = isCentred ? `${-width / 2} ${-height / 2}` : '0 0';
  return (
    <svg width={width} height={height} viewBox={`${origin} ${width} ${height}`} aria-hidden="true">
      <g transform={`scale(${scale})`} strokeLinecap="round" strokeLinejoin="round">
        {shapes.map(({ key, path, colour, lineWidth }) => (
          <path
            key={key}
            d={path}
            fill={lineWidth ? 'none' : colour}
            stroke={lineWidth ? colour : undefined}
            strokeWidth={lineWidth}
          />
        ))}
      </g>
    </svg>
  );
}
