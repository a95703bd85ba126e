import type { PushDevice } from './push.types';

/** A browser is told by e-mail alone. */
export const pushDevice: PushDevice = {
  readPermission: async () => 'unavailable',
  askPermission: async () => {},
  token: () => Promise.reject(new Error('A browser has no push token.')),
  onTap: () => () => {},
};
