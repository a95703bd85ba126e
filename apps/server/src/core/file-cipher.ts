import type { Duplex } from 'node:stream';
// Not @aws-crypto/client-node, which would also load the clients for KMS and DynamoDB.
import { buildDecrypt, type MessageHeader } from '@aws-crypto/decrypt-node';
import { buildEncrypt } from '@aws-crypto/encrypt-node';
import { AlgorithmSuiteIdentifier, CommitmentPolicy } from '@aws-crypto/material-management-node';
import { RawAesKeyringNode, RawAesWrappingSuiteIdentifier } from '@aws-crypto/raw-aes-keyring-node';
import type { Keys } from './keys';

const FRAME_BYTES = 64 * 1024;

const POLICY = CommitmentPolicy.REQUIRE_ENCRYPT_REQUIRE_DECRYPT;
const client = { ...buildEncrypt(POLICY), ...buildDecrypt(POLICY) };

export interface FileCipher {
  encrypt(recordId: string): Duplex;
  /** Gives out a frame only once it is proved, and fails on a file that was made for another record. */
  decrypt(recordId: string): Duplex;
}

/** The AWS Encryption SDK's message format, under a key of our own. Nothing calls AWS. */
export function fileCipher(key: Keys['fileKey']): FileCipher {
  const keyring = new RawAesKeyringNode({
    keyNamespace: 'portal',
    keyName: key.id,
    // The keyring wants memory that nothing else shares.
    unencryptedMasterKey: Uint8Array.from(key.bytes),
    wrappingSuite: RawAesWrappingSuiteIdentifier.AES256_GCM_IV12_TAG16_NO_PADDING,
  });

  return {
    encrypt: (recordId) =>
      client.encryptStream(keyring, {
        // The default suite also signs, which is slow and proves nothing where one party writes and reads.
        suiteId: AlgorithmSuiteIdentifier.ALG_AES256_GCM_IV12_TAG16_HKDF_SHA512_COMMIT_KEY,
        frameLength: FRAME_BYTES,
        encryptionContext: { recordId },
      }),

    decrypt(recordId) {
      const stream = client.decryptUnsignedMessageStream(keyring);
      return stream.once('MessageHeader', ({ encryptionContext }: MessageHeader) => {
        if (encryptionContext.recordId === recordId) return;
        stream.destroy(new Error(`The file stored for ${recordId} belongs to another record.`));
      });
    },
  };
}
