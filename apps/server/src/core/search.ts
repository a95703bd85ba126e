import { type Expression, type SqlBool, sql } from 'kysely';

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

/** Text as it is sorted and searched: lower case, with no accents or apostrophes. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’]/gu, '')
    .replace(/[łøđðıßæœþς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function searchWords(search: string | undefined): string[] {
  return [...new Set(fold(search ?? '').match(/\S+/g))];
}

export function containsWord(column: string, word: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** For folded texts held in memory: finds the items that have every word, in order. One long string is far quicker to search than many. */
export function wordFinder<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (words: string[]) => Item[] {
  const texts = items.map(textOf);
  const all = texts.join(' ');
  const ends: number[] = [];
  for (const text of texts) ends.push((ends.at(-1) ?? 0) + text.length + 1);

  return (words) => {
    const [longest, ...others] = words.toSorted((one, other) => other.length - one.length);
    if (!longest) return [...items];
    const found: Item[] = [];
    let index = 0;
    for (let at = all.indexOf(longest); at >= 0; at = all.indexOf(longest, ends[index])) {
      while ((ends[index] as number) <= at) index += 1;
      const text = all.slice(ends[index - 1] ?? 0, ends[index]);
      if (others.every((word) => text.includes(word))) found.push(items[index] as Item);
    }
    return found;
  };
}
