import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { useWidth } from './theme';

/** The main part of a screen with a narrower part beside it, or under it where there is no room. */
export function TwoColumns({ main, aside }: { main: ReactNode; aside: ReactNode }): ReactNode {
  const { isVeryWide } = useWidth();
  return (
    <Row gap={24} align="stretch" style={!isVeryWide && { flexDirection: 'column' }}>
      <Column gap={24} flex={isVeryWide ? 1 : undefined}>
        {main}
      </Column>
      <Column gap={24} style={isVeryWide && { width: 340 }}>
        {aside}
      </Column>
    </Row>
  );
}
