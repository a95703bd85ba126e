import { hash } from 'node:crypto';

export const SEED = process.env.PORTAL_FAULT_SEED ?? '1';

/** Multiplies how much is tried. */
export const DEPTH = Number(process.env.PORTAL_FAULT_DEPTH ?? 1);

/** The same for one seed and `topic` on every run, whatever else has been drawn. */
export function drawn(topic: string, below: number): number {
  return Number.parseInt(hash('md5', `${SEED} ${topic}`).slice(0, 12), 16) % below;
}

export function shuffled<Item>(topic: string, items: readonly Item[]): Item[] {
  return items
    .map((item, at) => ({ item, rank: drawn(`${topic} ${at}`, 2 ** 40) }))
    .sort((one, other) => one.rank - other.rank)
    .map(({ item }) => item);
}
