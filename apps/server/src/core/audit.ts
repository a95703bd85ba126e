import { appendToChain } from './audit-chain';
import type { Tx } from './transaction';

/** Ids and a code only, never personal text, so that erasing a person leaves the log whole. */
export interface AuditEntry {
  action: `${string}.${string}`;
  firmId: string | null;
  subjectId?: string;
  relatedId?: string;
  /** For when the transaction itself proves who is acting, as signing in does. */
  actorId?: string;
}

export function auditAll(tx: Tx, entries: readonly AuditEntry[]): Promise<void> {
  const at = tx.now.toISOString();
  const rows = entries.map((entry) => ({
    at,
    firmId: entry.firmId,
    actorId: entry.actorId ?? tx.actorId,
    action: entry.action,
    subjectId: entry.subjectId ?? null,
    relatedId: entry.relatedId ?? null,
  }));
  return appendToChain(tx.db, tx.keys, rows);
}

export function audit(tx: Tx, entry: AuditEntry): Promise<void> {
  return auditAll(tx, [entry]);
}
