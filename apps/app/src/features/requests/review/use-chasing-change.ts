import type { InputOf, RecordsRequest } from '@portal/contract';
import { useChange } from '@/state/outbox/use-change';

type Changes = InputOf<'changeChasing'>['body'];

function wordsFor({ wantedBy, isPaused }: Changes): [asked: string, done: string] {
  if (wantedBy) return ['Change the date', 'Date changed'];
  return isPaused ? ['Pause chasing', 'Chasing paused'] : ['Resume chasing', 'Chasing resumed'];
}

export function useChasingChange({
  id,
  entityId,
  entityName,
}: RecordsRequest): (body: Changes) => Promise<unknown> {
  const change = useChange('changeChasing');
  return (body) => {
    const [asked, done] = wordsFor(body);
    return change({ params: { requestId: id }, body }, { entityId, label: `${asked}: ${entityName}`, done });
  };
}
