import { type Caller, requireEntity } from '../../core/access';
import { notFound } from '../../core/errors';
import type { Database, Row } from '../../db/schema';
import { findRow, type ObligationRow } from './rows';

export async function requireObligation(
  db: Database,
  caller: Caller,
  obligationId: string,
): Promise<{ row: ObligationRow; entity: Row<'entities'> }> {
  const row = await findRow(db, obligationId);
  if (!row) throw notFound();
  return { row, entity: await requireEntity(db, caller, row.entityId) };
}
