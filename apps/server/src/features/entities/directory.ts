import { type CalendarDate, tidyUtr, tidyVatNumber } from '@portal/domain';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { type Kept, KeptByEntity } from '../../core/kept-by-entity';
import { byName } from '../../core/paging';
import { searchWords, wordFinder } from '../../core/search';
import type { Database } from '../../db/schema';
import { type Listing, type ListingTest, loadListings } from './listings';
import { referenceHash } from './rows';

type SearchedText = 'ownText' | 'fullText';

/** A firm's entities at one moment, in memory, since no index finds part of a word. Every list is in name order. */
export class Directory {
  private readonly lists = new Map<string, readonly Listing[]>();
  private readonly finders: Partial<Record<SearchedText, (words: string[]) => Listing[]>> = {};

  constructor(readonly kept: Kept<Listing>) {}

  /** Worked out once for each `key`, which must say all that `test` depends on. */
  where(key: string, test: ListingTest): readonly Listing[] {
    const list = this.lists.get(key) ?? this.kept.sorted.filter(test);
    this.lists.set(key, list);
    return list;
  }

  among(ids: readonly { id: string }[]): Listing[] {
    return [...new Set(ids.flatMap(({ id }) => this.kept.byEntity.get(id) ?? []))].sort(byName);
  }

  withWords(text: SearchedText, search: string): Listing[] {
    this.finders[text] ??= wordFinder(this.kept.sorted, (listing) => listing[text]);
    return this.finders[text](searchWords(search));
  }
}

interface FirmsDay {
  today: CalendarDate;
  listings: KeptByEntity<Listing>;
  directory?: Directory;
}

const daysByFirm = new WeakMap<Database, Map<string, FirmsDay>>();

/** As the database has it now. What is overdue depends on the date, so it is loaded afresh each day. */
export async function readDirectory(deps: Dependencies, firmId: string): Promise<Directory> {
  const { db } = deps;
  const today = todayAt(deps.clock.now());
  const days = daysByFirm.get(db) ?? new Map<string, FirmsDay>();
  let day = days.get(firmId);
  if (day?.today !== today) {
    const load = (ids: string[]): Promise<Listing[]> => loadListings(db, firmId, today, ids);
    day = { today, listings: new KeptByEntity<Listing>(deps, firmId, load, byName) };
    daysByFirm.set(db, days.set(firmId, day));
  }
  const kept = await day.listings.read();
  if (day.directory?.kept.sorted !== kept.sorted) day.directory = new Directory(kept);
  return day.directory;
}

/** Every word is in its name, its number or a contact's details, or else the whole is its UTR or VAT number. */
export async function searchDirectory(
  { db, keys }: Dependencies,
  directory: Directory,
  search: string,
): Promise<Listing[]> {
  const references = [
    ['utr', tidyUtr(search).value],
    ['vatNumber', tidyVatNumber(search).value],
  ] as const;
  let found = directory.withWords('fullText', search);
  for (const [kind, value] of references) {
    if (!value) continue;
    const referred = db
      .selectFrom('entities')
      .select('id')
      .where(`${kind}Hash`, '=', referenceHash(keys, kind, value));
    found = directory.among([...found, ...(await referred.execute())]);
  }
  return found;
}

export async function searchEntityIds(deps: Dependencies, firmId: string, search: string): Promise<string[]> {
  return (await searchDirectory(deps, await readDirectory(deps, firmId), search)).map(({ id }) => id);
}

/** By their own names and numbers alone. */
export async function namedEntities(
  deps: Dependencies,
  firmId: string,
  search: string,
): Promise<{ id: string }[]> {
  return (await readDirectory(deps, firmId)).withWords('ownText', search);
}
