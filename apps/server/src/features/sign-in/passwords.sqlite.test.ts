import { expect, test } from 'vitest';
import { hashChosenPassword, isRightPassword } from './passwords';

test('a long password of lower-case words is taken, hashed with argon2id, and checked exactly as typed', async () => {
  const password = ` ${'walnut ferry lantern quarry '.repeat(4)}end `;
  const hash = await hashChosenPassword(password, []);
  expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(await isRightPassword(hash, password)).toBe(true);
  for (const near of [password.trim(), password.toUpperCase(), password.slice(0, 100)]) {
    expect(await isRightPassword(hash, near)).toBe(false);
  }
});

test('a common password, or one made of the person’s or the firm’s name, is refused', async () => {
  await expect(hashChosenPassword('qwertyuiop', [])).rejects.toThrow('too easy');
  await expect(hashChosenPassword('QuorvexZindle1', [])).resolves.toBeTypeOf('string');
  await expect(hashChosenPassword('QuorvexZindle1', ['Quorvex Zindle'])).rejects.toThrow('too easy');
});
