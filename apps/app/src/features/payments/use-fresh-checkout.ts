import type { Checkout } from '@portal/contract';
import { useState } from 'react';
import { api } from '@/state/api';
import type { Read } from '@/state/requests';
import type { ApiError } from '@/state/transport';

/** A socket can die unnoticed while the person is away paying. */
const ASK_EVERY_MS = 3000;

/** Only an answer to a question asked since mounting. A kept one could tell of an earlier checkout. */
export function useFreshCheckout(invoiceId: string): Read<Checkout> {
  const [mountedAtMs] = useState(Date.now);
  const call = { name: 'getCheckout', input: { params: { invoiceId } } } as const;
  const known = api.endpoints.read.useQueryState(call);
  const isFresh = (known.fulfilledTimeStamp ?? 0) >= mountedAtMs;
  const data = isFresh ? (known.currentData as Checkout | undefined) : undefined;
  const { refetch } = api.endpoints.read.useQuerySubscription(call, {
    refetchOnMountOrArgChange: true,
    pollingInterval: data?.invoiceStatus === 'processing' ? ASK_EVERY_MS : 0,
  });
  return { data, error: known.error as ApiError | undefined, retry: refetch };
}
