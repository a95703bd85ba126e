import type { RecordsRequest, RequestItem } from '@portal/contract';
import { useChange } from '@/state/outbox/use-change';
import { useAction } from '@/state/use-action';

type Seen = Pick<RequestItem, 'id' | 'version' | 'label'>;

/** Accepts items as they are on screen. The server refuses if one has changed since. */
export function useAccept({ id: requestId, entityId }: RecordsRequest): {
  isBusy: boolean;
  accept(items: readonly Seen[]): Promise<void>;
} {
  const accept = useChange('acceptRequestItems');
  const { run, isBusy } = useAction();

  function send(seen: readonly Seen[]): Promise<unknown> {
    const items = seen.map(({ id, version }) => ({ id, version }));
    const what = seen.length > 1 ? `${seen.length} items` : seen[0]?.label;
    return accept(
      { params: { requestId }, body: { items } },
      { entityId, label: `Accept: ${what}`, done: `Accepted: ${what}` },
    );
  }

  return { isBusy, accept: (items) => run(() => send(items)) };
}
