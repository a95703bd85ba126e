import type { ChasingEvent } from '@portal/contract';
import { type ChasingEventType, formatDate, isStaff, type MessageProblem, type Role } from '@portal/domain';
import { notFound } from '../../../core/errors';
import type { Tx } from '../../../core/transaction';
import type { Database, Row } from '../../../db/schema';

export type ChasedObligation = Row<'obligations'> & { entityName: string };

/** A deleted one too: the proof matters most after an engagement has ended. */
export function requireChasedObligation(db: Database, firmId: string, id: string): Promise<ChasedObligation> {
  return db
    .selectFrom('obligations')
    .innerJoin('entities', 'entities.id', 'obligations.entityId')
    .selectAll('obligations')
    .select('entities.name as entityName')
    .where('obligations.id', '=', id)
    .where('entities.firmId', '=', firmId)
    .executeTakeFirstOrThrow(notFound);
}

/** For a message, what it was. For the rest, what someone did. */
const WORDS: Record<ChasingEventType, string> = {
  request_notice: 'Request',
  return_notice: 'Notice of returned items',
  approval_notice: 'Request for approval',
  reminder: 'Reminder',
  requested: 'asked for records',
  nudged: 'asked for a reminder to be sent',
  paused: 'paused chasing',
  resumed: 'resumed chasing',
  date_changed: 'moved the date',
  uploaded: 'uploaded a document',
  upload_removed: 'took back a document',
  answered: 'answered',
  answer_cleared: 'took back an answer',
  accepted: 'accepted',
  returned: 'returned an item',
  withdrawn: 'withdrew the request',
  approval_asked: 'asked for approval',
  approved: 'approved',
  approval_declined: 'raised a query instead of approving',
  done: 'marked the deadline done',
};

const CLIENTS_DEEDS: readonly ChasingEventType[] = ['uploaded', 'answered', 'answer_cleared'];

const PROBLEMS: Record<MessageProblem, string> = {
  mail_rejected: 'the mail server rejected it',
  unreachable: 'the service could not be reached for three days',
  app_removed: 'the app had been removed from the phone',
  push_refused: 'the push service refused it',
};

interface Happening extends Partial<Pick<Row<'chasingEvents'>, 'channel' | 'problem'>> {
  type: ChasingEventType;
  at: string;
  name: string;
  role: Role;
  details: string[];
}

function summaryOf({ type, name, role, channel, problem }: Happening): string {
  if (!channel) {
    const isForClient = isStaff(role) && CLIENTS_DEEDS.includes(type);
    return `${name} ${WORDS[type]}${isForClient ? ' for the client' : ''}`;
  }
  const how = `to ${name} by ${channel === 'email' ? 'e-mail' : 'phone notification'}`;
  return problem ? `${WORDS[type]} ${how} failed: ${PROBLEMS[problem]}` : `${WORDS[type]} sent ${how}`;
}

async function logged({ db, keys }: Pick<Tx, 'db' | 'keys'>, obligationId: string): Promise<Happening[]> {
  const rows = await db
    .selectFrom('chasingEvents')
    .innerJoin('users', 'users.id', 'chasingEvents.personId')
    .select(['chasingEvents.id', 'type', 'at', 'name', 'role', 'channel', 'problem', 'sealedDetails'])
    .where('obligationId', '=', obligationId)
    .orderBy('sequence')
    .execute();
  return rows.map((row) => ({ ...row, details: JSON.parse(keys.unseal(row.id, row.sealedDetails)) }));
}

/** What clients attached to the deadline itself, and not to an item. */
async function otherUploads(db: Database, obligationId: string): Promise<Happening[]> {
  const forItems = db
    .selectFrom('chasingEvents')
    .select('documentId')
    .where('obligationId', '=', obligationId)
    .where('type', '=', 'uploaded');
  const rows = await db
    .selectFrom('attachments')
    .innerJoin('documents', 'documents.id', 'attachments.documentId')
    .innerJoin('users', 'users.id', 'documents.ownerId')
    .select(['documents.createdAt as at', 'title', 'sha256', 'name', 'role'])
    .where('obligationId', '=', obligationId)
    .where('state', '=', 'done')
    .where('role', '=', 'client')
    .where('documents.id', 'not in', forItems.$narrowType<{ documentId: string }>())
    .orderBy('documents.sequence')
    .execute();
  return rows.map((row) => ({
    ...row,
    type: 'uploaded',
    details: [`File: ${row.title}`, `SHA-256: ${row.sha256}`],
  }));
}

async function approvals(db: Database, obligationId: string): Promise<Happening[]> {
  const letters = db
    .selectFrom('letters')
    .where('obligationId', '=', obligationId)
    .orderBy('letters.sequence');
  const asked = await letters
    .innerJoin('users', 'users.id', 'letters.sentById')
    .select(['sentAt as at', 'title', 'name', 'role'])
    .execute();
  const signers = await letters
    .innerJoin('letterSigners', 'letterSigners.letterId', 'letters.id')
    .innerJoin('users', 'users.id', 'letterSigners.userId')
    .select([
      'title',
      'name',
      'role',
      'method',
      'declinedAt',
      'letterSigners.signedAt',
      'letterSigners.signedOn',
    ])
    .orderBy('position')
    .execute();

  const happenings = asked.map(
    (row): Happening => ({ ...row, type: 'approval_asked', details: [row.title] }),
  );
  for (const { title, method, declinedAt, signedAt, signedOn, ...who } of signers) {
    const onPaper = method === 'paper' && signedOn ? [`On paper, on ${formatDate(signedOn)}`] : [];
    if (declinedAt) happenings.push({ ...who, type: 'approval_declined', at: declinedAt, details: [title] });
    if (signedAt) happenings.push({ ...who, type: 'approved', at: signedAt, details: [title, ...onPaper] });
  }
  return happenings;
}

async function filing(db: Database, { id, doneOn }: ChasedObligation): Promise<Happening[]> {
  if (!doneOn) return [];
  const rows = await db
    .selectFrom('auditLog')
    .innerJoin('users', 'users.id', 'auditLog.actorId')
    .select(['at', 'name', 'role'])
    .where('subjectId', '=', id)
    .where('action', '=', 'obligation.done')
    .orderBy('sequence', 'desc')
    .limit(1)
    .execute();
  return rows.map((row) => ({ ...row, type: 'done', details: [] }));
}

export async function chasingHistory(
  reader: Pick<Tx, 'db' | 'keys'>,
  obligation: ChasedObligation,
): Promise<ChasingEvent[]> {
  const happenings = [
    ...(await logged(reader, obligation.id)),
    ...(await otherUploads(reader.db, obligation.id)),
    ...(await approvals(reader.db, obligation.id)),
    ...(await filing(reader.db, obligation)),
  ];
  return happenings
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
    .map((happening) => {
      const { at, type, details, problem } = happening;
      return { at, type, details, summary: summaryOf(happening), isFailure: Boolean(problem) };
    });
}
