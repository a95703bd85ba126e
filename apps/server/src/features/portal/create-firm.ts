import { randomUUID } from 'node:crypto';
import { audit } from '../../core/audit';
import { findFirm } from '../../core/firm';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';

export async function createFirm(tx: Tx, name: string): Promise<Row<'firms'>> {
  const firm = { id: randomUUID(), name, accent: null, createdAt: tx.now.toISOString() };
  await tx.db.insertInto('firms').values(firm).execute();
  await audit(tx, { action: 'firm.created', firmId: firm.id, subjectId: firm.id });
  return firm;
}

/** An import can come before set-up. The firm that it fills has an empty name until then. */
export async function findOrStartFirm(tx: Tx): Promise<Row<'firms'>> {
  return (await findFirm(tx.db)) ?? createFirm(tx, '');
}

export async function setUpFirm(tx: Tx, name: string): Promise<Row<'firms'>> {
  const unnamed = await findFirm(tx.db);
  if (unnamed?.name !== '') return createFirm(tx, name);
  await tx.db.updateTable('firms').set({ name }).where('id', '=', unnamed.id).execute();
  await audit(tx, { action: 'firm.named', firmId: unnamed.id, subjectId: unnamed.id });
  return { ...unnamed, name };
}
