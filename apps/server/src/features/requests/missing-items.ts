import type { Database } from '../../db/schema';
import { requestRows, stillWanting } from './rows';

/** By obligation id, for the firm or for just these. One with nothing missing has no entry. */
export async function countMissingItems(
  db: Database,
  firmId: string,
  obligationIds?: readonly string[],
): Promise<Map<string, number>> {
  if (obligationIds?.length === 0) return new Map();
  const all = stillWanting(requestRows(db)).where('entities.firmId', '=', firmId);
  const wanted = obligationIds ? all.where('obligationId', 'in', obligationIds) : all;
  const rows = await wanted.clearSelect().select(['obligationId', 'missingCount']).execute();
  return new Map(rows.map(({ obligationId, missingCount }) => [obligationId, missingCount]));
}
