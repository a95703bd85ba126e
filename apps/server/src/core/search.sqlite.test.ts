import { expect, test } from 'vitest';
import { seededRandom } from '../demo/random';
import { searchWords, wordFinder } from './search';

test('the word finder agrees with looking through each text in turn', () => {
  const random = seededRandom('words');
  const text = (most) =>
    Array.from({ length: random.between(0, most) }, () => random.pick([...'abж😀 '])).join('');
  for (let round = 0; round < 500; round++) {
    const items = Array.from({ length: random.between(0, 12) }, (_, index) => ({ index, text: text(8) }));
    const words = searchWords(text(5));
    expect(wordFinder(items, (item) => item.text)(words)).toEqual(
      items.filter((item) => words.every((word) => item.text.includes(word))),
    );
  }
});
