import { deviceStorage } from '@/platform/device-storage';
import { randomSecret } from '@/platform/random';

/** Shows that a sign-in link is being opened where it was asked for, and not by a mail scanner. */
export function deviceSecret(): string {
  const secret = deviceStorage.get('device-secret') ?? randomSecret();
  deviceStorage.set('device-secret', secret);
  return secret;
}
