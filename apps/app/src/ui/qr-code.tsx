import { type ReactNode, useMemo } from 'react';
import { encode } from 'uqr';
import { Drawing } from '@/platform/drawing';
import { Column } from './layout';
import { RADIUS } from './theme';

const LONGEST_SIDE = 232;

/** Black on white in both themes, with the margin of four modules that scanners expect. */
export function QrCode({ label, text }: { label: string; text: string }): ReactNode {
  const { size, path } = useMemo(() => {
    const code = encode(text, { border: 4 });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: code.size, path: squares.join('') };
  }, [text]);
  const scale = Math.floor(LONGEST_SIDE / size);
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', backgroundColor: 'white', borderRadius: RADIUS.control }}
    >
      <Drawing
        width={size * scale}
        height={size * scale}
        scale={scale}
        shapes={[{ key: 'modules', path, colour: 'black' }]}
      />
    </Column>
  );
}
