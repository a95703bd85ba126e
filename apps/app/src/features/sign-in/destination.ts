import { screenPath } from '@portal/contract';
import { deviceStorage } from '@/platform/device-storage';

const STORED_AS = 'sign-in-destination';

export function safePath(next: unknown): string {
  return screenPath.safeParse(next).data ?? '/';
}

/** A reset link opens in a new tab, or restarts the app, so where its owner was going waits on the device. */
export function keepDestination(next: unknown): void {
  deviceStorage.set(STORED_AS, safePath(next));
}

export function takeDestination(): string {
  const path = safePath(deviceStorage.get(STORED_AS));
  deviceStorage.set(STORED_AS, null);
  return path;
}
