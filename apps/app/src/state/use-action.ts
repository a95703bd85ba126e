import { useState } from 'react';
import { useAppDispatch } from './store';
import { toastChanged } from './toast-slice';
import type { ApiError } from './transport';

export function useToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  return (message) => dispatch(toastChanged({ message, isFailure: false }));
}

/** Runs a one-tap action, and shows why if it fails. */
export function useAction(): { isBusy: boolean; run(work: () => Promise<unknown>): Promise<void> } {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    setIsBusy(true);
    await work().catch(({ message }: ApiError) => dispatch(toastChanged({ message, isFailure: true })));
    setIsBusy(false);
  }

  return { isBusy, run };
}
