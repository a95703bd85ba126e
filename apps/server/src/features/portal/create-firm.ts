import { randomUUID } from 'node:crypto';
import { audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';

export async function createFirm(tx: Tx, name: string): Promise<Row<'firms'>> {
  const firm = { id: randomUUID(), name, createdAt: tx.now.toISOString() };
  await tx.db.insertInto('firms').values(firm).execute();
  await audit(tx, { action: 'firm.created', firmId: firm.id, subjectId: firm.id });
  return firm;
}
