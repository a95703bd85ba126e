import { type countByType, OBLIGATION_STATUSES, OBLIGATION_WORDING, type StatusCounts } from '@portal/domain';
import { curveLinearClosed, line } from 'd3-shape';
import { type ReactNode, useState } from 'react';
import { Drawing } from '@/platform/drawing';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { STATUS_TONES } from './status-colours';

const HEIGHT = 10;
const GAP = 2;
const outline = line().curve(curveLinearClosed);

function Bar({ counts, largest }: { counts: StatusCounts; largest: number }): ReactNode {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  let right = 0;
  const shapes = OBLIGATION_STATUSES.filter((status) => counts[status] > 0).map((status) => {
    const left = right;
    right += (counts[status] / largest) * width;
    const end = Math.max(left + 1, right - GAP);
    const path = outline([
      [left, 0],
      [end, 0],
      [end, HEIGHT],
      [left, HEIGHT],
    ]);
    return { key: status, path: path ?? '', colour: colours[STATUS_TONES[status]] };
  });
  return (
    <Column
      flex={1}
      style={{ height: HEIGHT, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Drawing width={width} height={HEIGHT} shapes={shapes} />
    </Column>
  );
}

/** How many obligations there are of each type, split by status. */
export function Bars({ types }: { types: ReturnType<typeof countByType> }): ReactNode {
  const largest = Math.max(...types.map(({ counts }) => counts.total));
  return (
    <Column gap={8}>
      {types.map(({ type, counts }) => {
        const { name } = OBLIGATION_WORDING[type];
        const label = `${name}: ${OBLIGATION_STATUSES.map((status) => `${status} ${counts[status]}`).join(', ')}`;
        return (
          <Row key={type} role="img" accessible aria-label={label} gap={8}>
            <Text size="caption" colour="muted" style={{ width: 148 }}>
              {name}
            </Text>
            <Bar counts={counts} largest={largest} />
            <Text size="caption" strong figure style={{ minWidth: 20, textAlign: 'right' }}>
              {counts.total}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}
