import { keychain } from '@/testing/keychain';
import { vault } from './vault';

test('a keystore that fails for a moment loses nothing', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  await vault.put('queued', bytes);

  keychain.readError = Object.assign(new Error('Keystore operation failed'), { code: 'ERR_DECRYPT' });
  await expect(vault.get('queued')).rejects.toBe(keychain.readError);
  await expect(vault.put('another', bytes)).rejects.toBe(keychain.readError);

  keychain.readError = null;
  expect(await vault.get('queued')).toEqual(bytes);
});
