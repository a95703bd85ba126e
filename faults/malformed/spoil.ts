import { z } from 'zod';
import { drawn } from './seed';
import { ANY_VALUES, CURSORS, WORST } from './values';

type Path = (string | number)[];
type Shape = z.core.JSONSchema.BaseSchema;

/** One change to a valid input. */
interface Spoil {
  path: Path;
  value: unknown;
  /** One of the field's edges, which every seed tries. */
  isEdge: boolean;
}

function withSpoil(input, { path: [key, ...rest], value }: Pick<Spoil, 'path' | 'value'>) {
  if (key === undefined) return typeof value === 'function' ? value(input) : value;
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = withSpoil(input?.[key], { path: rest, value });
  return copy;
}

function choicesOf(shape: Shape): Shape[] {
  const choices = shape.anyOf ?? shape.oneOf ?? shape.allOf;
  return choices ? (choices as Shape[]).flatMap(choicesOf) : [shape];
}

/** A likely value for a field that the valid input leaves out. */
function likely(whole: Shape): unknown {
  const [shape = {}] = choicesOf(whole);
  if (shape.enum || 'const' in shape) return shape.enum?.[0] ?? shape.const;
  if (shape.type === 'array') return [likely((shape.items ?? {}) as Shape)];
  if (shape.type === 'object') {
    return Object.fromEntries(
      (shape.required ?? []).map((key) => [key, likely(shape.properties?.[key] as Shape)]),
    );
  }
  if (shape.type === 'string') return shape.format === 'date' ? '2027-01-20' : 'a';
  return shape.type === 'boolean' ? true : Math.max(shape.minimum ?? 1, 1);
}

function edgesOf(shape: Shape): unknown[] {
  const filled = (length: number) => (list) => Array.from({ length }, () => list?.[0] ?? likely(shape)[0]);
  return [
    ...[shape.minimum, shape.maximum].filter((bound) => bound !== undefined),
    ...(shape.format === 'date' ? ['1800-01-01', '2099-12-31'] : []),
    ...(shape.type === 'array' ? [[], filled(2), filled(Math.min(shape.maxItems ?? 500, 500))] : []),
  ];
}

/** Spoils for each field that the schema knows, given or not, at any depth. */
function* spoilsIn(
  whole: Shape,
  path: Path,
  ids: string[],
  fill = (valid) => valid,
): Iterable<Spoil & { fill }> {
  const shapes = choicesOf(whole);
  if (path.length > 0) {
    const others = [
      ...ANY_VALUES,
      ...ids,
      ...(path.at(-1) === 'cursor' ? CURSORS : []),
      ...shapes.flatMap((shape) => shape.enum ?? []),
      ...shapes.flatMap(({ maxLength }) => (maxLength ? ['W'.repeat(maxLength), 'ﷺ'.repeat(maxLength)] : [])),
    ];
    for (const value of [...WORST, ...shapes.flatMap(edgesOf)]) yield { path, value, isEdge: true, fill };
    for (const value of others) yield { path, value, isEdge: false, fill };
  }
  for (const shape of shapes) {
    const fillThis = (valid) => withSpoil(fill(valid), { path, value: (given) => given ?? likely(shape) });
    const items = shape.prefixItems ?? (shape.items ? [shape.items] : []);
    for (const [key, part] of [...Object.entries(shape.properties ?? {}), ...items.entries()]) {
      yield* spoilsIn(part as Shape, [...path, key], ids, fillThis);
    }
  }
}

export interface Spoiler {
  label: string;
  isEdge: boolean;
  apply(valid): unknown;
}

export function spoilersFor(schema: z.ZodType, ids: string[]): Spoiler[] {
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return [...spoilsIn(shape, [], ids)].map(({ path, value, isEdge, fill }) => ({
    label: path.join('.'),
    isEdge,
    apply: (valid) => withSpoil(fill(valid), { path, value }),
  }));
}

/** Copies of a file that are cut short, overwritten in places, or not that kind of file after all. */
export function spoiledFiles(topic: string, file: Buffer, count: number): Buffer[] {
  return Array.from({ length: count }, (_, round) => {
    const at = drawn(`${topic} ${round}`, file.length);
    if (round % 3 === 0) return file.subarray(0, at);
    const copy = Buffer.from(file);
    if (round % 3 === 1) return copy.fill(round % 2 ? 0 : 0xff, at, Math.min(at + 24, file.length));
    for (let hit = 0; hit < 6; hit += 1) copy[drawn(`${topic} ${round} at ${hit}`, file.length)] ^= 1 << hit;
    return copy;
  });
}
