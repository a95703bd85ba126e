import type { ReactNode } from 'react';
import { Drawing } from '@/platform/drawing';
import { type Colours, useColours } from './theme';

/** Part of a ring, between two shares of a turn from the top. Not d3's arc, which the sign-in page would wait for. */
function band(from: number, to: number, inner: number, outer: number): string {
  const at = (share: number, radius: number): string =>
    `${radius * Math.sin(share * 2 * Math.PI)},${-radius * Math.cos(share * 2 * Math.PI)}`;
  const isLarge = Number(to - from > 0.5);
  const outside = `M${at(from, outer)}A${outer},${outer},0,${isLarge},1,${at(to, outer)}`;
  return `${outside}L${at(to, inner)}A${inner},${inner},0,${isLarge},0,${at(from, inner)}Z`;
}

/** The product's ring, for a brand ground. `isFaint` makes it a backdrop. */
export function Mark({ size, isFaint }: { size: number; isFaint?: boolean }): ReactNode {
  const colours = useColours();
  const segment = (key: keyof Colours, from: number, to: number) => ({
    key,
    colour: colours[isFaint ? 'brandRaised' : key],
    path: band(from, to, size * 0.3, size / 2),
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
