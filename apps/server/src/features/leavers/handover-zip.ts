import { Readable } from 'node:stream';
import { type Caller, requireEntity } from '../../core/access';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { transact } from '../../core/transaction';
import type { Download } from '../../http/download';
import { type ZipEntry, zipForClient } from '../documents';
import { invoicePapersOf } from '../invoices';

export type SignedCopiesOf = (entityId: string) => Promise<ZipEntry[]>;

export async function handoverZip(
  deps: Dependencies,
  signedCopiesOf: SignedCopiesOf,
  caller: Caller,
  entityId: string,
): Promise<Download> {
  const entity = await requireEntity(deps.db, caller, entityId);
  const letters = (await signedCopiesOf(entityId)).map((copy) => ({
    ...copy,
    path: `Signed letters/${copy.path}`,
  }));
  const invoices = (await invoicePapersOf(deps, entityId)).map(({ fileName, bytes }) => ({
    path: `Invoices/${fileName}`,
    sizeBytes: bytes.length,
    mtime: deps.clock.now(),
    open: async () => Readable.from(bytes),
  }));
  await transact(deps, caller.userId, (tx) =>
    audit(tx, { action: 'entity.handed_over', firmId: caller.firmId, subjectId: entityId }),
  );
  return zipForClient(deps, entityId, `${entity.name} handover`, [...letters, ...invoices]);
}
