import { type Snapshot, withSnapshot } from '../db/snapshot';
import type { Dependencies } from './dependencies';
import { connectStore, engineOf } from './store';

/** Reads on a connection of its own, so that requests and writes carry on however long it takes. */
export async function readSnapshot<Result>(
  { settings, log, keys }: Dependencies,
  read: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const db = await connectStore({ ...settings, masterKey: keys.masterKeyText }, 'existing', log);
  return withSnapshot(db, engineOf(settings), read).finally(() => db.destroy());
}
