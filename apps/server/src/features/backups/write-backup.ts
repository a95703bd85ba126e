import type { Dependencies } from '../../core/dependencies';
import { masterKeyFrom } from '../../core/master-key';
import { readSnapshot } from '../../core/read-snapshot';
import { createArchive, type Head } from './archive';
import { entriesOfTable } from './row-entries';
import { aFewAtOnce, listNamedFiles, readStored } from './stored-files';

export interface WrittenBackup {
  rowCount: number;
  fileCount: number;
  /** Files that the database names, but that are missing from storage or damaged there. */
  lostFiles: string[];
  sizeBytes: number;
}

const NO_BODY = Buffer.alloc(0);

/** The caller holds the files, so all that the snapshot names are still there when their turn comes. */
export async function writeBackup(
  deps: Dependencies,
  runId: string,
  file: string,
  signal?: AbortSignal,
): Promise<WrittenBackup> {
  const master = masterKeyFrom(deps.keys.masterKeyText, 'this process');
  const tally = { rowCount: 0, fileCount: 0, lostFiles: [] as string[] };
  const archive = await createArchive(file, master);
  const add = (head: Head, body: Buffer = NO_BODY): Promise<void> => {
    signal?.throwIfAborted();
    return archive.add({ head, body });
  };

  try {
    const namedFiles = await readSnapshot(deps, async (snapshot) => {
      const { db } = snapshot;
      // Had the key been rotated since this process began, no one key would restore the archive.
      for (const key of await db.selectFrom('dataKeys').selectAll().execute()) {
        master.unwrap(key.purpose, key.wrapped);
      }
      const migrations = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
      await add({ type: 'start', runId, madeAt: deps.clock.now().toISOString(), migrations });
      const tables = await snapshot.tableNames();
      for (const table of tables) {
        for await (const { head, body, rowCount } of entriesOfTable(snapshot, table)) {
          await add(head, body);
          tally.rowCount += rowCount;
        }
      }
      return listNamedFiles(db, tables);
    });

    const copies = aFewAtOnce(namedFiles, async ({ storageKey: key, checksum }) => {
      const stored = await readStored(deps.files.storage, key);
      return { key, bytes: stored?.checksum === checksum ? stored.bytes : null };
    });
    for await (const { key, bytes } of copies) {
      if (bytes) await add({ type: 'file', key }, bytes);
      else tally.lostFiles.push(key);
    }
    tally.fileCount = namedFiles.length - tally.lostFiles.length;
    await add({ type: 'end', ...tally });
    return { ...tally, sizeBytes: await archive.sync() };
  } finally {
    await archive.close();
  }
}
