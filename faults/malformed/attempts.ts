import type { Route } from '@portal/contract';
import sharp from 'sharp';
import { z } from 'zod';
import { workbookOf } from '../../apps/server/src/features/import/testing/read-list';
import { samplePdf } from '../../apps/server/src/testing';
import { DEPTH, shuffled } from './seed';
import { type RawRequest, requestOf } from './send';
import { type Spoiler, spoiledFiles, spoilersFor } from './spoil';
import { ANY_VALUES, brokenJson, HEADERS, WORST } from './values';

/** Turns a route's valid input into a request that is wrong in one way. */
export type Attempt = (valid) => RawRequest;

const HEADINGS = ['Client name', 'Company number', 'Email', 'Year end', 'UTR', 'Contact name'];
const PICTURE = { create: { width: 90, height: 60, channels: 3, background: 'teal' } } as const;

/** A client list with each odd value in each column. */
function oddList(): string[][] {
  const rows = [...WORST, ...ANY_VALUES].flatMap((value, at) =>
    HEADINGS.map((_, column) =>
      [`Client ${at} ${column}`, '', `c${at}.${column}@example.test`, '', '', 'Sam'].with(
        column,
        typeof value === 'object' ? '' : String(value),
      ),
    ),
  );
  return [HEADINGS, ...rows];
}

const csvOf = (rows: string[][]) =>
  Buffer.from(rows.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join()).join('\n'));

const [PNG, JPEG] = await Promise.all([sharp(PICTURE).png().toBuffer(), sharp(PICTURE).jpeg().toBuffer()]);
const SHORT_LIST = [HEADINGS, ['Example Ltd', '01234567', 'sam@example.test', '31/03', '', 'Sam']];
const FILES = [
  ['pdf', samplePdf()],
  ['png', PNG],
  ['jpeg', JPEG],
  ['csv', csvOf(SHORT_LIST)],
  ['sheet', await workbookOf({ Clients: SHORT_LIST })],
] as const;

function filesFor(name: string, takes: readonly string[]): Buffer[] {
  const taken = FILES.filter(([kind]) => takes.some((type) => type.endsWith(kind)));
  // Ahead of the odd rows go enough plain ones for the file to be known as text.
  const plain = Array.from({ length: 200 }, (_, at) => [`A plain client number ${at} Ltd`]);
  const odd = takes.includes('text/csv') ? [csvOf(oddList().toSpliced(1, 0, ...plain))] : [];
  return [
    Buffer.alloc(0),
    ...FILES.map(([, file]) => file.subarray(0, 12)),
    ...odd,
    ...taken.flatMap(([kind, file]) => spoiledFiles(`${name} ${kind}`, file, 3 * DEPTH)),
  ];
}

/**
 * Most spoils are stopped by the route's schema, so it is asked first, and most of those sent are ones that
 * it lets through to the handler.
 */
export function attemptsOn(name: string, route: Route, valid, ids: string[]): Attempt[] {
  const parts = ['params', 'query', 'body'].filter((part) => route[part]);
  const schema = z.object(Object.fromEntries(parts.map((part) => [part, route[part]])));
  const spoilers = shuffled(name, spoilersFor(schema, ids)).filter(({ label }) => label.includes('.'));
  const passes = ({ apply }: Spoiler) => schema.safeParse(apply({ query: {}, body: {}, ...valid })).success;
  const others = spoilers.filter(({ isEdge }) => !isEdge);
  const fieldCount = new Set(spoilers.map(({ label }) => label)).size;

  function first(count: number, test: (spoiler: Spoiler) => boolean): Spoiler[] {
    const found: Spoiler[] = [];
    for (const spoiler of others) if (found.length < count && test(spoiler)) found.push(spoiler);
    return found;
  }
  const chosen = [
    ...first(2 * DEPTH, (spoiler) => !passes(spoiler)),
    ...spoilers.filter((spoiler) => spoiler.isEdge && passes(spoiler)),
    ...first((2 + Math.min(fieldCount, 8)) * DEPTH, passes),
  ];

  const withBody = (body: string | Buffer) => (input) => ({ ...requestOf(route, input), body });
  const bodies = route.body
    ? shuffled(name, brokenJson(JSON.stringify(valid.body ?? {}))).slice(0, DEPTH)
    : [];
  return [
    ...bodies.map(withBody),
    ...chosen.map(
      ({ apply }) =>
        (input) =>
          requestOf(route, apply(input)),
    ),
    ...(route.takes ? filesFor(name, route.takes).map(withBody) : []),
    ...shuffled(name, HEADERS)
      .slice(0, DEPTH)
      .map((headers) => (input) => {
        const request = requestOf(route, input);
        return { ...request, headers: { ...request.headers, ...headers } };
      }),
  ];
}
