import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { useHeldWhileSheetIsOpen } from '@/ui/open-sheets';
import { useColours, useWidth } from '@/ui/theme';

interface ListBesideDetailProps {
  list: ReactNode;
  isDetailOpen: boolean;
  /** Gives the room to the detail, as a document needs. */
  isDetailLarge?: boolean;
}

const NARROW_PANE = { width: 420 };

function useIsBeside(): boolean {
  return useHeldWhileSheetIsOpen(useWidth().isVeryWide);
}

/** A stack of a list and its details. On a very wide screen the list stays, and a detail opens beside it. */
export function ListBesideDetail({ list, isDetailOpen, isDetailLarge }: ListBesideDetailProps): ReactNode {
  const isVeryWide = useIsBeside();
  const borderColor = useColours().hairline;
  const beside: ViewStyle = {
    ...(isDetailLarge ? { flex: 1 } : NARROW_PANE),
    borderLeftWidth: 1,
    borderColor,
    display: isDetailOpen ? 'flex' : 'none',
  };
  return (
    <Row flex={1} gap={0} align="stretch">
      {isVeryWide && (
        <Column style={isDetailOpen && isDetailLarge ? NARROW_PANE : { flex: 1 }}>{list}</Column>
      )}
      <Column style={isVeryWide ? beside : { flex: 1 }}>
        <Stack screenOptions={{ headerShown: false }} />
      </Column>
    </Row>
  );
}

/** The list's own route, which has nothing to add while the list stands beside the stack. */
export function UnlessBeside({ children }: { children: ReactNode }): ReactNode {
  return useIsBeside() ? null : children;
}
