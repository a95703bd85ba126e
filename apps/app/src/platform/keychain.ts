import * as SecureStore from 'expo-secure-store';

type SecretName = 'refresh-token' | 'vault-key';

// The default, "when unlocked", would fail any read made while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Throws when the keychain cannot be read just now, which is not the same as having no such secret. */
export async function readSecret(name: SecretName): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(name, options)) ?? undefined;
}

export async function saveSecret(name: SecretName, secret: string | undefined): Promise<void> {
  if (secret) await SecureStore.setItemAsync(name, secret, options);
  else await SecureStore.deleteItemAsync(name, options);
}
