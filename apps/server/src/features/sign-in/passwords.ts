import { hash, verify } from '@node-rs/argon2';
import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { fieldError } from '../../core/errors';

/** For argon2id, which is the library's default. One of the equal settings that OWASP lists. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** zxcvbn's 3 is about 10^8 guesses. */
const MIN_SCORE = 3;

/** zxcvbn blocks the event loop for longer the more it reads, and a good password shows itself early. */
const SCORED_LENGTH = 64;

export function hashPassword(password: string): Promise<string> {
  return hash(password, COST);
}

/** Does the same work when there is no hash, so that timing does not tell who has an account. */
export async function isRightPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

let estimator: Promise<ZxcvbnFactory> | undefined;

async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [{ ZxcvbnFactory }, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
}

/** Hashes a password that someone chose, unless it is common or built from `knownText` about them. */
export async function hashChosenPassword(password: string, knownText: readonly string[]): Promise<string> {
  estimator ??= loadEstimator();
  const knownWords = knownText.flatMap((text) => {
    const words = text.split(/[\s@.]+/);
    return [text, words.join(''), ...words];
  });
  const { score } = (await estimator).check(password.slice(0, SCORED_LENGTH), knownWords);
  if (score < MIN_SCORE) {
    throw fieldError('password', 'This password is too easy to guess. Try three or four unrelated words.');
  }
  return hashPassword(password);
}
