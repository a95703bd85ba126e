import { OBLIGATION_STATUSES, type ObligationStatus, STATUS_NAMES, type StatusCounts } from '@portal/domain';
import { arc, type PieArcDatum, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Drawing } from '@/platform/drawing';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { STATUS_TONES } from './status-colours';

const SIZE = 136;
const ICONS: Record<ObligationStatus, IconName> = { done: 'done', pending: 'calendar', overdue: 'alert' };

const segment = arc<PieArcDatum<ObligationStatus>>()
  .outerRadius(SIZE / 2)
  .innerRadius(SIZE / 2 - 16)
  .cornerRadius(4);

export function Ring({ counts }: { counts: StatusCounts }): ReactNode {
  const colours = useColours();
  const present = OBLIGATION_STATUSES.filter((status) => counts[status] > 0);
  const slices = pie<ObligationStatus>()
    .value((status) => counts[status])
    .sort(null)
    .padAngle(0.04)(present);
  const shapes = slices.map((slice) => ({
    key: slice.data,
    path: segment(slice) ?? '',
    colour: colours[STATUS_TONES[slice.data]],
  }));

  return (
    <Row gap={24} wrap justify="center">
      <Column
        role="img"
        accessible
        aria-label={`${counts.done} done, ${counts.pending} pending, ${counts.overdue} overdue`}
      >
        <Drawing width={SIZE} height={SIZE} shapes={shapes} isCentred />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Text size="display" strong allowFontScaling={false} style={{ lineHeight: 36 }}>
            {counts.done}
          </Text>
          <Text size="caption" colour="muted" allowFontScaling={false}>{`of ${counts.total} done`}</Text>
        </Column>
      </Column>
      <Column flex={1} gap={12} style={{ minWidth: 128, maxWidth: 220 }}>
        {OBLIGATION_STATUSES.map((status) => (
          <Row key={status} gap={8}>
            <Icon name={ICONS[status]} colour={STATUS_TONES[status]} size={16} />
            <Text size="small" style={{ flex: 1 }}>
              {STATUS_NAMES[status]}
            </Text>
            <Text strong figure>
              {counts[status]}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}
