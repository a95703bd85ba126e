import { compileOnce } from '../../db/compile-once';
import type { Database } from '../../db/schema';

export interface Attached {
  obligationId: string;
  documentId: string;
  isFirmOnly: 0 | 1;
}

/** The finished documents on an entity's obligations, newest first. */
export const loadAttached: (db: Database, entityId: string) => Promise<Attached[]> = compileOnce(
  (db, entityId: string) =>
    db
      .selectFrom('attachments')
      .innerJoin('documents', 'documents.id', 'attachments.documentId')
      .select(['obligationId', 'documentId', 'isFirmOnly'])
      .where('attachments.entityId', '=', entityId)
      .where('documents.state', '=', 'done')
      .orderBy('documents.sequence', 'desc'),
);

export function documentIdsOf(
  attached: readonly Attached[],
  obligationId: string,
  forStaff: boolean,
): string[] {
  return attached
    .filter((link) => link.obligationId === obligationId && (forStaff || !link.isFirmOnly))
    .map((link) => link.documentId);
}
