import { readSecret, saveSecret } from './keychain';

export const refreshToken = {
  /** The keychain outlives the app on iOS, so a token alone must not sign a fresh install in. */
  provesSessionAlone: false as boolean,
  read: (): Promise<string | undefined> => readSecret('refresh-token'),
  save: (token: string | undefined): Promise<void> => saveSecret('refresh-token', token),
};
