const cursorOf = (text: string) => Buffer.from(text).toString('base64url');

/** Tried in every field whose rules let them through, whatever the seed. */
export const WORST = [
  'a\0b',
  'a\ud800b',
  Number.MAX_SAFE_INTEGER,
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:59:59.999Z',
  '0000-01-01T00:00:00.000Z',
];

export const TEXTS = [
  ...['', ' ', '\0', '\udc00', '\uffff', '\u202eab', '\u200b', '\u2028', '\u0301', 'a\r\nb: c', '\t'],
  ...['𝒜😀'.repeat(20), 'ﷺ'.repeat(60), 'İ'.repeat(80), 'שלום 世界', 'W'.repeat(150), '\n'.repeat(99)],
  ...["'", '"', '\\', '%', '_', '(', '[*', '$&$1', '{{x}}', '{name', '<b>', '=1+1', '..', '/', '%00', '%ff'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'true', '0', '-1', '1e999', '9'.repeat(15)],
  ...['9'.repeat(30), '1800-01-01', '2099-12-31', '2028-02-29', '2027-02-30', '2027-03-28', '0001-01-01'],
  ...['2027-03-28T01:30:00Z', '2027-13-45T25:61:00Z', '+275760-09-13T00:00:00.000Z', '1969-12-31T23:59:59Z'],
  ...['0000-01', '9999-00', '9999-12', '0000-00', '02-29', '02-31', '24:00', '00:00', '23:59', '#000000'],
  ...["o'neil+{x}@example.test", '.@example.test', `${'a'.repeat(230)}@example.test`, 'a.b', 'a.\0', 'a.b.c'],
];

export const CURSORS = [
  'a\0',
  'a b',
  'a \0',
  '[]',
  '{}',
  'null',
  '["a",1e999]',
  '[null,null]',
  '1 1 1',
].flatMap((text) => [text, cursorOf(text)]);

const NUMBERS = [0, 1, -1, 0.5, 1e-9, 29, 31, 366, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 1e21, 1e308, -1e308];
const SHAPES = [null, undefined, true, false, [], {}, [[]], [null], ['a', 'a'], { toString: 1, valueOf: 1 }];

export const ANY_VALUES: unknown[] = [...TEXTS, ...NUMBERS, ...SHAPES];

/** Text as it goes in an address, where half a character can only be written as broken UTF-8. */
export function inAddress(value: unknown): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return text.isWellFormed() ? encodeURIComponent(text) : 'a%ED%A0%80b';
}

/** Bodies that are not the JSON object that was expected. */
export function brokenJson(json: string): (string | Buffer)[] {
  return [
    ...['', 'null', '[]', '7', '"a"', '{"__proto__":{"a":1}}', '{"constructor":{"prototype":1}}'],
    json.slice(0, json.length >> 1),
    json.replace(/:\d+/g, ':1e999'),
    json.replace(/:("[^"]*"|\d+)/, `:${'['.repeat(20_000)}${']'.repeat(20_000)}`),
    `\ufeff${json}`,
    json + json,
    Buffer.from(json, 'utf16le'),
    Buffer.from(json.replace(/":"/g, '":"\xff\xc0'), 'latin1'),
  ];
}

export const HEADERS: Record<string, string>[] = [
  'authorization',
  'content-type',
  'content-encoding',
  'accept-encoding',
  'cookie',
  'idempotency-key',
  'if-none-match',
  'if-match',
  'if-modified-since',
  'origin',
  'range',
  'user-agent',
  'x-forwarded-for',
].flatMap((name) =>
  ['', '\xff\xfe%', ';=,"', 'Bearer a.b.c', 'bytes=999999-', 'a'.repeat(8000)].map((value) => ({
    [name]: value,
  })),
);
