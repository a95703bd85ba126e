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
