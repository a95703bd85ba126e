import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { useColours } from '@/ui/theme';

export function WholeScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column role="main" flex={1} justify="center" style={{ backgroundColor: useColours().page }}>
      {children}
    </Column>
  );
}
