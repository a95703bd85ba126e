import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { RADIUS, type Tone, useColours } from './theme';

/** The size of a document's picture in a list. */
export const TILE = { width: 48, height: 60, borderRadius: RADIUS.control } as const;

/** Stands where a document's picture would. */
export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <Column align="center" justify="center" style={[TILE, { backgroundColor }]}>
      <Icon name={icon} colour={tone} />
    </Column>
  );
}
