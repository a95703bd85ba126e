import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { Drawing } from '@/platform/drawing';
import { type Colours, useColours } from './theme';

/** The product's ring, for a brand ground. `isFaint` makes it a backdrop. */
export function Mark({ size, isFaint }: { size: number; isFaint?: boolean }): ReactNode {
  const colours = useColours();
  const segment = (key: keyof Colours, from: number, to: number) => ({
    key,
    colour: colours[isFaint ? 'brandRaised' : key],
    path:
      arc()({
        innerRadius: size * 0.3,
        outerRadius: size / 2,
        startAngle: from * 2 * Math.PI,
        endAngle: to * 2 * Math.PI,
      }) ?? '',
  });
  return (
    <Drawing
      width={size}
      height={size}
      isCentred
      shapes={[segment('onBrand', 0, 0.66), segment('brandMark', 0.7, 0.96)]}
    />
  );
}
