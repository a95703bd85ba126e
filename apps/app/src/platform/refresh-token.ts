import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';

// The default, "when unlocked", would fail any refresh made while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshToken = {
  /** The keychain outlives the app on iOS, so a token alone must not sign a fresh install in. */
  provesSessionAlone: false as boolean,

  /** Throws when the keychain cannot be read just now, which is not the same as having no token. */
  async read(): Promise<string | undefined> {
    try {
      return (await SecureStore.getItemAsync(KEY, options)) ?? undefined;
    } catch (error) {
      // Android's word for a value whose keystore key is gone for good.
      if ((error as { code?: string }).code === 'ERR_DECRYPT') return undefined;
      throw error;
    }
  },

  async save(token: string | undefined): Promise<void> {
    if (token) await SecureStore.setItemAsync(KEY, token, options);
    else await SecureStore.deleteItemAsync(KEY, options);
  },

  /** A phone runs one copy of the app, so nothing else can be using the token. */
  withLock<Result>(work: () => Promise<Result>): Promise<Result> {
    return work();
  },
};
