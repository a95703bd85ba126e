import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { deviceStorage } from '@/platform/device-storage';
import { pushDevice } from '@/platform/push';
import type { PushPermission } from '@/platform/push.types';

const ASKED = 'push-asked';
const rereaders = new Set<() => void>();

export function hasAskedForPush(): boolean {
  return deviceStorage.get(ASKED) !== null;
}

export async function askForPush(): Promise<void> {
  deviceStorage.set(ASKED, 'yes');
  await pushDevice.askPermission();
  for (const reread of rereaders) reread();
}

/** A new object after each reading, which is also made on coming back from the phone's own settings. */
export function usePushPermission(): { permission: PushPermission } {
  const [reading, setReading] = useState<{ permission: PushPermission }>({ permission: 'unavailable' });
  useEffect(() => {
    async function reread(): Promise<void> {
      const permission = await pushDevice.readPermission();
      if (permission !== 'unavailable') setReading({ permission });
    }
    void reread();
    rereaders.add(reread);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && reread());
    return () => {
      rereaders.delete(reread);
      subscription.remove();
    };
  }, []);
  return reading;
}
