import { pushData } from '@portal/contract';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { onNetworkChange } from '@/platform/network';
import { pushDevice } from '@/platform/push';
import { useWrite } from '@/state/requests';
import { usePushPermission } from './use-push-permission';

function openTapped(data: unknown): void {
  const path = pushData.safeParse(data).data?.path;
  if (path) router.push(path);
}

/** Mounted only while someone is signed in, so a tap that came before waits for them. */
export function KeepPush(): ReactNode {
  const reading = usePushPermission();
  const registerToken = useWrite('registerPushToken');
  // A failure is tried again when the network changes, or the app comes to the front.
  const register = useEffectEvent(() => {
    pushDevice
      .token()
      .then((token) => registerToken({ body: { token } }))
      .catch(() => {});
  });

  useEffect(() => {
    if (reading.permission !== 'granted') return;
    register();
    return onNetworkChange(() => register());
  }, [reading]);
  useEffect(() => pushDevice.onTap(openTapped), []);
  return null;
}
