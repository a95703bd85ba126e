/** A browser has no such lock, so the rest is never called. */
export const HAS_DEVICE_LOCK: boolean = false;

export async function askForOwner(): Promise<'noScreenLock'> {
  return 'noScreenLock';
}

export function Cover(): null {
  return null;
}
