import type { Database } from '../../db/schema';

/** The entities that a person has added or edited, as the audit log shows. An import acts as nobody. */
export class StaffEdits {
  readonly #entityIds = new Set<string | null>();
  #seenUpTo = 0;

  /** Reads only what is new, so it is cheap to call at the start of each transaction. */
  async catchUp(db: Database): Promise<void> {
    const log = db.selectFrom('auditLog');
    const last = await log.select('sequence').orderBy('sequence', 'desc').limit(1).executeTakeFirst();
    const edits = await log
      .select('subjectId')
      .where('sequence', '>', this.#seenUpTo)
      .where('action', 'in', ['entity.added', 'entity.changed'])
      .where('actorId', 'is not', null)
      .execute();
    for (const { subjectId } of edits) this.#entityIds.add(subjectId);
    this.#seenUpTo = last?.sequence ?? 0;
  }

  has(entityId: string): boolean {
    return this.#entityIds.has(entityId);
  }
}
