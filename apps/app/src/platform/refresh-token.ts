import { readSecret, saveSecret } from './keychain';

/** Android says this of any keystore fault, passing or lasting. Signing in again mends both, and loses nothing. */
function forgetIfUndecryptable(error: { code?: string }): undefined {
  if (error.code !== 'ERR_DECRYPT') throw error;
}

export const refreshToken = {
  /** The keychain outlives the app on iOS, so a token alone must not sign a fresh install in. */
  provesSessionAlone: false as boolean,
  read: (): Promise<string | undefined> => readSecret('refresh-token').catch(forgetIfUndecryptable),
  save: (token: string | undefined): Promise<void> => saveSecret('refresh-token', token),
};
