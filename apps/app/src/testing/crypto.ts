import { createCipheriv, createDecipheriv, randomBytes, randomFillSync } from 'node:crypto';

const keyOf = (bytes: Buffer) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
const sealedOf = (bytes: Uint8Array) => ({ bytes, combined: async () => new Uint8Array(bytes) });

/** Stands in for expo-crypto with Node's AES-256-GCM, in the same layout: nonce, ciphertext, tag. */
export const expoCrypto = {
  getRandomValues: randomFillSync,
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: sealedOf },
  async aesEncryptAsync(plain, key, { additionalData }) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(additionalData);
    return sealedOf(Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
  },
  async aesDecryptAsync({ bytes }, key, { additionalData }) {
    const cipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, 12));
    cipher.setAAD(additionalData).setAuthTag(bytes.subarray(-16));
    // As on Android 9 and earlier, where the result is as long as the ciphertext and its tag.
    const spare = Buffer.alloc(process.env.EXPO_OS === 'android' ? 16 : 0);
    return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final(), spare]));
  },
};
