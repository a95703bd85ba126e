import { type AuditEntry, audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';

/** One of a person's sessions or, with no `sessionId`, all of them but `keptId`. */
export interface WhichSessions {
  sessionId?: string;
  keptId?: string;
}

/** Resolves to how many were ended. */
export async function endSessions(
  tx: Tx,
  { userId, firmId, sessionId, keptId = '' }: { userId: string; firmId: string } & WhichSessions,
  action: AuditEntry['action'],
): Promise<number> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where((eb) => eb.and({ userId, id: sessionId }))
    .where('id', '!=', keptId)
    .returning('id')
    .execute();
  for (const { id } of ended) await audit(tx, { action, firmId, subjectId: id, relatedId: userId });
  tx.notices.push({ event: { topic: 'account' }, userIds: [userId] });
  return ended.length;
}
