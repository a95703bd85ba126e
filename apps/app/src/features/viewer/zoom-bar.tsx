import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ZOOM } from '@/platform/pages/types';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const STEPS = [ZOOM.min, 0.75, ZOOM.fit, 1.5, 2, 3, ZOOM.max];

interface ZoomBarProps {
  /** Such as "Page 2 of 6". */
  place: string;
  zoom: number;
  onZoom(zoom: number): void;
}

export function ZoomBar({ place, zoom, onZoom }: ZoomBarProps): ReactNode {
  const percent = `${Math.round(zoom * 100)}%`;
  const smaller = STEPS.filter((step) => step < zoom).at(-1) ?? ZOOM.min;
  const larger = STEPS.find((step) => step > zoom) ?? ZOOM.max;
  return (
    <Row justify="space-between" style={styles.bar}>
      <Text size="small" colour="muted" figure>
        {place}
      </Text>
      <Row gap={0}>
        <IconButton label="Zoom out" icon="zoomOut" onPress={() => onZoom(smaller)} />
        <Touchable aria-label={`${percent}. Zoom to fit`} onPress={() => onZoom(ZOOM.fit)} box={styles.fit}>
          <Text size="small" strong centred figure>
            {percent}
          </Text>
        </Touchable>
        <IconButton label="Zoom in" icon="zoomIn" onPress={() => onZoom(larger)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 16, paddingRight: 4 },
  fit: { minWidth: 56, justifyContent: 'center', borderRadius: RADIUS.control },
});
