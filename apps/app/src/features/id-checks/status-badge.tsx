import { ID_STATUS_NAMES, type IdStatus } from '@portal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

const LOOKS: Record<IdStatus, { tone: Tone; icon: IconName }> = {
  not_started: { tone: 'muted', icon: 'toDo' },
  submitted: { tone: 'accent', icon: 'clock' },
  approved: { tone: 'good', icon: 'done' },
  rejected: { tone: 'bad', icon: 'refused' },
};

export function IdStatusBadge({ status }: { status: IdStatus }): ReactNode {
  return <Badge {...LOOKS[status]} label={ID_STATUS_NAMES[status]} />;
}
