import { screenPath } from '@portal/contract';
import { useLocalSearchParams } from 'expo-router';
import { deviceStorage } from '@/platform/device-storage';
import { useWrite } from '@/state/requests';
import { deviceSecret } from './device-secret';

const CODE_LIFE_MS = 10 * 60 * 1000;

/** Has a link and a code e-mailed. The link names the screen that was asked for, so any browser can go on to it. */
export function useAskForLink(): (email: string) => Promise<unknown> {
  const requestLink = useWrite('requestSignInLink');
  const next = screenPath.safeParse(useLocalSearchParams().next).data;
  return (email) => {
    deviceStorage.set('link-asked-at', String(Date.now()));
    return requestLink({ body: { email, deviceSecret: deviceSecret(), next } });
  };
}

/** A phone may discard the page while its owner fetches the code. */
export function mayHaveCode(): boolean {
  return Date.now() - Number(deviceStorage.get('link-asked-at')) < CODE_LIFE_MS;
}
