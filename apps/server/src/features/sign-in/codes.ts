import { randomInt } from 'node:crypto';

/** No 0, 1, I or O, which are read as each other. Each character is 5 bits. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** A code for a person to type. */
export function randomCode(length = 8): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function inFours(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
