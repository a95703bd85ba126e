import { useState } from 'react';
import { useAppDispatch } from './store';
import { toastChanged } from './toast-slice';
import type { ApiError } from './transport';

export function useToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  return (message) => dispatch(toastChanged({ message, isFailure: false }));
}

/** Runs a one-tap action. `work` gives the words for its success, and a failure is shown too. */
export function useAction(): {
  isBusy: boolean;
  run(work: () => Promise<string | undefined>): Promise<void>;
} {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function run(work: () => Promise<string | undefined>): Promise<void> {
    setIsBusy(true);
    try {
      const message = await work();
      if (message) dispatch(toastChanged({ message, isFailure: false }));
    } catch (error) {
      dispatch(toastChanged({ message: (error as ApiError).message, isFailure: true }));
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, run };
}
