import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { useEffect, useState } from 'react';

/** Small enough that hashing one on a phone does not hold up scrolling. */
const PART_BYTES = 256 * 1024;

async function hashInParts(bytes: Uint8Array): Promise<string> {
  const hash = sha256.create();
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    if (start > 0) await new Promise((resume) => setTimeout(resume));
    hash.update(bytes.subarray(start, start + PART_BYTES));
  }
  return bytesToHex(hash.digest());
}

/** The SHA-256 of these bytes, once it has been worked out. */
export function useHash(bytes: Uint8Array | undefined): string | undefined {
  const [known, setKnown] = useState<{ bytes: Uint8Array; hash: string }>();
  useEffect(() => {
    if (bytes) hashInParts(bytes).then((hash) => setKnown({ bytes, hash }));
  }, [bytes]);
  return bytes && known?.bytes === bytes ? known.hash : undefined;
}
