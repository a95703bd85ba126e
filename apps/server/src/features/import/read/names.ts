import { fold } from '../../../core/search';

const TITLE = /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir|dame)$/;
const OFTEN_LEFT_OFF = /^(the|and|ltd|limited|llp|plc|cic)$/;

function wordsOf(name: string): string[] {
  return fold(name).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** "Smith, John" and "Mr John A Smith" may be one person. John and Jane Smith are not. */
export function mayBeSamePerson(one: string, other: string): boolean {
  const [shorter = [], longer = []] = [wordsOf(one), wordsOf(other)].sort((a, b) => a.length - b.length);
  return shorter.every((word) => longer.includes(word));
}

/** For two names that a file already ties together, where "Mr J Smith" will do for John Smith. */
export function namesAgree(one: string, other: string): boolean {
  const firstOnlyIn = (name: string, rival: string): string | undefined =>
    wordsOf(name).find((word) => !TITLE.test(word) && !wordsOf(rival).includes(word));
  const [ours, theirs] = [firstOnlyIn(one, other), firstOnlyIn(other, one)];
  return !ours || !theirs || ours === theirs[0] || theirs === ours[0];
}

/** "J.S. Smith & Sons" is "JS SMITH AND SONS LIMITED". "Acme Holdings Ltd" is not "Acme Ltd". */
export function isSameBusinessName(one: string, other: string): boolean {
  const letters = (name: string): string =>
    wordsOf(name)
      .filter((word) => !OFTEN_LEFT_OFF.test(word))
      .join('');
  return letters(one) === letters(other);
}
