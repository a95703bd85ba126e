import { checkoutResultPath } from '@portal/contract';
import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { checkoutBrowser } from '@/platform/checkout-browser';
import { api, tagsChanged } from '@/state/api';
import { useWrite } from '@/state/requests';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { toastChanged } from '@/state/toast-slice';

export interface CheckoutActions {
  isOffline: boolean;
  busyWith: 'pay' | 'cancel' | null;
  /** Why the last action was refused. */
  failure: string | null;
  /** Starts a checkout, or goes back to the open one. */
  pay(): void;
  cancel(): void;
}

const NO_BROWSER = 'The checkout page would not open. Check that this phone has a browser, then try again.';

/** A refusal is dropped once `status` has moved on, since the screen then says how things stand. */
export function useCheckoutActions(invoiceId: string, status: string | undefined): CheckoutActions {
  const dispatch = useAppDispatch();
  const startCheckout = useWrite('startCheckout');
  const cancelCheckout = useWrite('cancelCheckout');
  const isOffline = useAppSelector((state) => !state.session.isReachable);
  const pathname = usePathname();
  const [busyWith, setBusyWith] = useState<CheckoutActions['busyWith']>(null);
  const [failure, setFailure] = useState<{ message: string; status: string | undefined } | null>(null);
  const params = { invoiceId };

  async function run(action: 'pay' | 'cancel', work: () => Promise<unknown>): Promise<void> {
    if (busyWith) return;
    setBusyWith(action);
    setFailure(null);
    await work().catch(({ message }: { message: string }) => {
      setFailure({ message, status });
      // A refusal often means that the invoice is no longer as shown.
      dispatch(api.util.invalidateTags(tagsChanged('startCheckout')));
    });
    setBusyWith(null);
  }

  async function pay(): Promise<void> {
    const { returnTo } = checkoutBrowser;
    const { url } = await startCheckout({ params, body: { returnTo } });
    const resultPath = checkoutResultPath(invoiceId);
    if (returnTo === 'app' && pathname !== resultPath) router.push(resultPath);
    checkoutBrowser.open(url).catch(() => dispatch(toastChanged({ message: NO_BROWSER, isFailure: true })));
  }

  return {
    isOffline,
    busyWith,
    failure: failure && failure.status === status ? failure.message : null,
    pay: () => void run('pay', pay),
    cancel: () => void run('cancel', () => cancelCheckout({ params })),
  };
}
