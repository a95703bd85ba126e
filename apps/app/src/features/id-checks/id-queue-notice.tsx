import { counted } from '@portal/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Prompt } from '@/ui/prompt';

export function IdQueueNotice(): ReactNode {
  const waiting = useRead('countIdQueue', {}).data?.waiting;
  if (!waiting) return null;
  const label = `${counted(waiting, 'ID check')} to review`;
  return <Prompt icon="idCard" label={label} href="/staff/id-checks" />;
}
