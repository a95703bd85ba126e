import type { RecordsRequest, RequestItem } from '@portal/contract';
import { useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';

/** Accepts items as they are on screen. The server refuses if one has changed since. */
export function useAccept({ id: requestId }: RecordsRequest): {
  isBusy: boolean;
  accept(items: readonly Pick<RequestItem, 'id' | 'version'>[]): Promise<void>;
} {
  const accept = useWrite('acceptRequestItems');
  const { run, isBusy } = useAction();
  return {
    isBusy,
    accept: (items) =>
      run(() =>
        accept({ params: { requestId }, body: { items: items.map(({ id, version }) => ({ id, version })) } }),
      ),
  };
}
