import { findAuditBreak } from '../../core/audit-chain';
import type { Dependencies } from '../../core/dependencies';
import { CommandError } from '../../core/errors';
import { findFirm } from '../../core/firm';

/** Resolves to the number of rows, or throws where the log stops being whole. */
export async function verifyAuditLog({ db, keys }: Dependencies): Promise<number> {
  const firm = await findFirm(db);
  // A log that was emptied and begun again is a sound chain, but no longer tells of the firm's start.
  const start = db.selectFrom('auditLog').select('sequence').where('action', '=', 'firm.created');
  const hasStart = !firm || (await start.where('subjectId', '=', firm.id).executeTakeFirst()) !== undefined;
  const brokenAt = hasStart ? await findAuditBreak(db, keys) : 1;
  if (brokenAt !== null) {
    throw new CommandError(
      `The audit log is broken at row ${brokenAt}: a row there was edited, added or removed.`,
    );
  }
  const last = await db
    .selectFrom('auditLog')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.sequence ?? 0;
}
