import type { CalendarDate, NotificationKind, Role } from '@portal/domain';
import { visibleTo } from '../../../core/access';
import type { Database, Row } from '../../../db/schema';

/** Who is being told, as things stand at the moment of sending. */
export interface Reading {
  db: Database;
  now: Date;
  today: CalendarDate;
  reader: { userId: string; firmId: string; role: Role };
  wants(kind: NotificationKind): boolean;
}

export interface WordedItem {
  title: string;
  detail: string;
  points?: string[];
  path: string;
  /** The obligation whose proof of chasing is to list the message. */
  obligationId?: string;
}

export interface Wording {
  subject: string;
  /** Shows on a locked screen, so it holds no amount, and no title or label that might. */
  push: string;
  paragraphs: string[];
  items?: WordedItem[];
  /** What a proof of chasing calls it. */
  chasing?: 'reminder' | 'request_notice' | 'return_notice' | 'approval_notice';
  /** As in an item, for a message that lists none. */
  obligationId?: string | null;
  /** The button's label. It and a tap open `path`. */
  action: string;
  path: string;
}

/** Null when the reader has turned it off, may no longer see it, or no longer needs to know. */
export type Worded = Promise<Wording | null>;

export type NamedEntity = Pick<Row<'entities'>, 'id' | 'name' | 'kind'>;

export function findVisible({ db, reader }: Reading, entityId: string): Promise<NamedEntity | undefined> {
  return db
    .selectFrom('entities')
    .select(['id', 'name', 'kind'])
    .where('id', '=', entityId)
    .where(visibleTo(reader))
    .executeTakeFirst();
}

/** " for Example Ltd", or nothing where it is the reader's own affairs. */
export function forWhom({ name, kind }: Omit<NamedEntity, 'id'>): string {
  return kind === 'personal' ? '' : ` for ${name}`;
}

export async function nameOf(db: Database, userId: string): Promise<string> {
  return (await db.selectFrom('users').select('name').where('id', '=', userId).executeTakeFirstOrThrow())
    .name;
}
