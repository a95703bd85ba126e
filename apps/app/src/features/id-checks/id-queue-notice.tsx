import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Prompt } from '@/ui/prompt';

export function IdQueueNotice(): ReactNode {
  const waiting = useRead('countIdQueue', {}).data?.waiting;
  if (!waiting) return null;
  const label = `${waiting.toLocaleString('en-GB')} ID ${waiting === 1 ? 'check' : 'checks'} to review`;
  return <Prompt icon="idCard" label={label} href="/staff/id-checks" />;
}
