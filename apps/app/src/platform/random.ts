import { getRandomValues } from './random-values';

/** 128 random bits as text. */
export function randomSecret(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

/** A version 4 UUID. `crypto.randomUUID` is missing from pages served over plain http, as a demo may be. */
export function randomUuid(): string {
  return randomSecret().replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
