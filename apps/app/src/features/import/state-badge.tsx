import type { ImportSummary } from '@portal/contract';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '@/ui/badge';

const STATES: Record<ImportSummary['state'], ComponentProps<typeof Badge>> = {
  loading: { label: 'Importing', tone: 'accent', icon: 'clock' },
  loaded: { label: 'Imported', tone: 'good', icon: 'done' },
  stopped: { label: 'Unfinished', tone: 'warning', icon: 'alert' },
  undoing: { label: 'Undoing', tone: 'accent', icon: 'clock' },
  undone: { label: 'Undone', tone: 'muted', icon: 'undo' },
};

export function StateBadge({ state }: Pick<ImportSummary, 'state'>): ReactNode {
  return <Badge {...STATES[state]} />;
}
