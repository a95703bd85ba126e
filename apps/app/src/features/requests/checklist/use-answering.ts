import type { RecordsRequest, RequestAnswer } from '@portal/contract';
import { useChange } from '@/state/outbox/use-change';
import type { Target } from '../../documents/target';
import type { ShownItem } from '../unsent-work';

interface Answering {
  answer(body: RequestAnswer): Promise<unknown>;
  takeBack(): Promise<unknown>;
}

export function useAnswering({ entityId }: RecordsRequest, item: ShownItem): Answering {
  const answer = useChange('answerRequestItem');
  const clear = useChange('clearRequestAnswer');
  const params = { itemId: item.id };
  const query = { seenVersion: item.version };
  return {
    answer: (body) =>
      answer({ params, query, body }, { entityId, label: `Answer: ${item.label}`, done: 'Answer sent' }),
    takeBack: () =>
      clear(
        { params, query },
        { entityId, label: `Take back the answer: ${item.label}`, done: 'Answer taken back' },
      ),
  };
}

export function targetForItem({ entityId, obligationId, taxYear }: RecordsRequest, item: ShownItem): Target {
  return { entityId, obligationId, taxYear, category: item.category, requestItemId: item.id };
}
