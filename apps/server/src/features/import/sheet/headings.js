const FURTHER_CONTACTS = { primary: 1, main: 1, secondary: 2, second: 2, third: 3 };

/**
 * "Accounts.NextDueDate" and " accounts next due date" have one key. So have "Email", "Secondary Email",
 * "Email 2" and "Person1Email", which differ in the contact that they speak of.
 * @param {string} heading
 * @returns {{ key: string, contact: number }}
 */
export function readHeading(heading) {
  const plain = heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/^\W*\[client\]/, '')
    .replace(/[^a-z0-9]/g, '');
  const [, word, rest = ''] = /^(primary|main|secondary|second|third)?(.*)$/.exec(plain) ?? [];
  if (word) return { key: rest, contact: FURTHER_CONTACTS[/** @type {keyof FURTHER_CONTACTS} */ (word)] };
  const [, person, detail = ''] = /^person(\d)(.+)$/.exec(plain) ?? [];
  if (person) return { key: detail, contact: Number(person) + 1 };
  const number = /(?<=^contact)\d|(?<=name|mail|address)\d$/.exec(plain)?.[0];
  return { key: number ? plain.replace(number, '') : plain, contact: Number(number ?? 1) };
}

export const MAX_TITLE_LINES = 50;

/**
 * Of the rows at the top of a file, the one with most known headings, or else the first that is fullest.
 * @param {readonly string[][]} rows
 * @param {ReadonlySet<string>} knownKeys
 * @returns {{ at: number, score: number }}
 */
export function findHeadings(rows, knownKeys) {
  const scores = rows.slice(0, MAX_TITLE_LINES + 1).map((cells) => {
    const filled = cells.filter((cell) => cell.trim() !== '');
    const known = new Set(filled.map((cell) => readHeading(cell).key).filter((key) => knownKeys.has(key)));
    return known.size * 10_000 + filled.length;
  });
  const score = Math.max(0, ...scores);
  return { at: scores.indexOf(score), score };
}
