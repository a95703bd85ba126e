import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { useColours, useWidth } from '@/ui/theme';

/** A stack of a list and its details. On a very wide screen the list stays, and a detail opens beside it. */
export function ListBesideDetail({
  list,
  isDetailOpen,
}: {
  list: ReactNode;
  isDetailOpen: boolean;
}): ReactNode {
  const { isVeryWide } = useWidth();
  const borderColor = useColours().hairline;
  const beside = {
    width: 420,
    borderLeftWidth: 1,
    borderColor,
    display: isDetailOpen ? 'flex' : 'none',
  } as const;
  return (
    <Row flex={1} gap={0} align="stretch">
      {isVeryWide && <Column flex={1}>{list}</Column>}
      <Column style={isVeryWide ? beside : { flex: 1 }}>
        <Stack screenOptions={{ headerShown: false }} />
      </Column>
    </Row>
  );
}

/** The list's own route, which has nothing to add while the list stands beside the stack. */
export function UnlessBeside({ children }: { children: ReactNode }): ReactNode {
  return useWidth().isVeryWide ? null : children;
}
