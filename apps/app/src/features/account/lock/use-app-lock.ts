import { useCallback, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { askForOwner, type LockOutcome } from '@/platform/device-lock';
import { deviceStorage } from '@/platform/device-storage';

/** The store clears this when the session ends. */
export function isLockOn(): boolean {
  return deviceStorage.get('app-lock') !== null;
}

// The phone's own prompt takes the app out of the foreground, and coming back from it must not ask again.
let isAsking = false;

async function ask(reason: string): Promise<LockOutcome> {
  isAsking = true;
  const outcome = await askForOwner(reason);
  isAsking = false;
  return outcome;
}

/** Asks either way: to show that the lock can be opened, and that it is the owner who removes it. */
export async function setLockOn(isOn: boolean): Promise<LockOutcome> {
  const outcome = await ask(isOn ? 'Turn on the lock' : 'Turn off the lock');
  if (outcome === 'passed') deviceStorage.set('app-lock', isOn ? 'on' : null);
  return outcome;
}

export interface AppLock {
  /** `veiled` is for the app switcher and the system's own dialogs, and lifts by itself. */
  state: 'open' | 'veiled' | 'locked';
  hasOpened: boolean;
  lastOutcome: LockOutcome | undefined;
  unlock(): Promise<void>;
}

export function useAppLock(): AppLock {
  const [isLocked, setIsLocked] = useState(isLockOn);
  const [hasOpened, setHasOpened] = useState(!isLocked);
  const [isVeiled, setIsVeiled] = useState(false);
  const [lastOutcome, setLastOutcome] = useState<LockOutcome>();

  const unlock = useCallback(async () => {
    if (isAsking) return;
    const outcome = await ask('Unlock the portal');
    setLastOutcome(outcome);
    if (outcome !== 'passed') return;
    setIsLocked(false);
    setHasOpened(true);
  }, []);

  useEffect(() => {
    let shouldAsk = isLockOn();

    function follow(appState: string): void {
      const isOn = isLockOn();
      if (appState === 'active') {
        setIsVeiled(false);
        if (!isOn) setIsLocked(false);
        else if (shouldAsk) unlock();
        shouldAsk = false;
      } else if (isOn && appState === 'background') {
        Keyboard.dismiss();
        setIsLocked(true);
        shouldAsk = !isAsking;
      } else if (isOn && !isAsking) setIsVeiled(true);
    }

    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [unlock]);

  const whenUnlocked = isVeiled ? 'veiled' : 'open';
  return { state: isLocked ? 'locked' : whenUnlocked, hasOpened, lastOutcome, unlock };
}
