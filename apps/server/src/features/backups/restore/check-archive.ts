import { asCommandError, CommandError } from '../../../core/errors';
import type { MasterKey } from '../../../core/master-key';
import { MIGRATIONS } from '../../../db/migrate';
import { type Head, readArchive } from '../archive';

type Facts<Type> = Omit<Extract<Head, { type: Type }>, 'type'>;

export interface CheckedArchive extends Facts<'start'>, Facts<'end'> {
  file: string;
  master: MasterKey;
  fileKeys: Set<string>;
}

/** Reads and proves every byte, and writes nothing. */
export async function checkArchive(file: string, master: MasterKey): Promise<CheckedArchive> {
  const fileKeys = new Set<string>();
  let start: Facts<'start'> | undefined;
  try {
    for await (const { head } of readArchive(file, master)) {
      if (head.type === 'start') {
        if (head.migrations.some((name) => !(name in MIGRATIONS))) {
          throw new CommandError(`A newer release of the portal made ${file}. Upgrade to restore it.`);
        }
        start = head;
      }
      if (head.type === 'file') {
        if (head.key.split(/[\\/]/).includes('..'))
          throw new Error('it names a file outside the data folder');
        fileKeys.add(head.key);
      }
      if (head.type === 'end' && start) return { ...start, ...head, file, master, fileKeys };
    }
    throw new Error('it has no start');
  } catch (error) {
    throw asCommandError(error, `Could not read ${file}`);
  }
}
