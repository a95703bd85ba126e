import { randomUUID } from 'node:crypto';
import type { User } from '@portal/contract';
import { requirePerson } from '../../core/access';
import { audit } from '../../core/audit';
import { randomToken } from '../../core/cipher';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { isDiskFull } from '../../core/disk-full';
import { ApiError } from '../../core/errors';
import type { Keys } from '../../core/keys';
import { type Tx, transact } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { USER_COLUMNS } from './credentials';
import { secretHash } from './one-time-links';
import { findSecondFactor, isTwoFactorRequired } from './second-factors';
import { shutOutDevices } from './shut-out-devices';

/** For this long the previous token still works, since two tabs may have sent it together. */
const GRACE_MS = MINUTE_MS;
const MAX_REMEMBERED_REQUESTS = 20;

export interface Session {
  id: string;
  user: User;
  refreshToken: string;
}

/** What a request to sign in brings besides its first proof. */
export interface Arrival {
  deviceName: string | null;
  /** Throws unless the person has no second factor, or the request has shown it. */
  requireSecondFactor(tx: Tx, user: User): Promise<void>;
}

/** A refresh token is `family.secret`. The family never changes, so reuse of any old token is recognised. */
function familyOf(refreshToken: string): string {
  return refreshToken.split('.')[0] ?? '';
}

/** Derived, not drawn, so that it can be given again without ever being stored. */
function successorOf(keys: Keys, refreshToken: string): string {
  return `${familyOf(refreshToken)}.${keys.hash('refreshRotation', refreshToken)}`;
}

/** Every way in ends here, so none can skip the second factor. Its refusal rolls back all that came before. */
export async function startSession(tx: Tx, user: User, arrival: Arrival): Promise<Session> {
  if ((await requirePerson(tx.db, user.firmId, user.id)).leftAt) {
    throw new ApiError('forbidden', 'This account has been deactivated. Please contact your firm.');
  }
  await arrival.requireSecondFactor(tx, user);
  const mustEnrol = (await isTwoFactorRequired(tx.db, user)) && !(await findSecondFactor(tx.db, user.id));
  const id = randomUUID();
  const refreshToken = `${randomToken()}.${randomToken()}`;
  await tx.db
    .insertInto('sessions')
    .values({
      id,
      userId: user.id,
      familyHash: secretHash(tx.keys, familyOf(refreshToken)),
      tokenHash: secretHash(tx.keys, refreshToken),
      previousTokenHash: null,
      requestHashes: '[]',
      deviceName: arrival.deviceName,
      mustEnrol: mustEnrol ? 1 : 0,
      rotatedAt: tx.now.toISOString(),
      createdAt: tx.now.toISOString(),
    })
    .execute();
  await audit(tx, { action: 'session.started', firmId: user.firmId, actorId: user.id, subjectId: id });
  tx.notices.push({ event: { topic: 'account' }, userIds: [user.id] });
  return { id, user, refreshToken };
}

/** What to store for a refresh that is allowed. Null when the token's reuse suggests that it was stolen. */
function rotationOf(
  { keys, now }: Tx,
  session: Row<'sessions'>,
  token: string,
  requestId: string | undefined,
): Partial<Row<'sessions'>> | null {
  const tokenHash = secretHash(keys, token);
  const thisRequest = requestId ? [secretHash(keys, requestId)] : [];
  if (tokenHash === session.tokenHash) {
    return {
      tokenHash: secretHash(keys, successorOf(keys, token)),
      previousTokenHash: tokenHash,
      requestHashes: JSON.stringify(thisRequest),
      rotatedAt: now.toISOString(),
    };
  }
  if (tokenHash !== session.previousTokenHash) return null;

  const answered: string[] = JSON.parse(session.requestHashes);
  const isRetry = thisRequest.some((hash) => answered.includes(hash));
  if (!isRetry && now.getTime() - Date.parse(session.rotatedAt) > GRACE_MS) return null;
  const requests = [...new Set([...answered, ...thisRequest])].slice(0, MAX_REMEMBERED_REQUESTS);
  return { requestHashes: JSON.stringify(requests) };
}

/** Null for a dead token. That is not thrown, because ending the session has to commit. */
export async function rotateSession(
  deps: Dependencies,
  token: string,
  requestId: string | undefined,
  deviceName: string | null,
): Promise<Session | null> {
  /** On a full disk the token is left as it stands, so that people who are signed in can go on reading. */
  let unrotated: Session | undefined;
  return transact(deps, null, async (tx) => {
    const session = await tx.db
      .selectFrom('sessions')
      .selectAll()
      .where('familyHash', '=', secretHash(tx.keys, familyOf(token)))
      .executeTakeFirst();
    if (!session) return null;
    const user = await tx.db
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('id', '=', session.userId)
      .executeTakeFirstOrThrow();

    const rotation = rotationOf(tx, session, token, requestId);
    if (!rotation) {
      await shutOutDevices(tx, deps, user, { sessionId: session.id }, 'session.reused');
      return null;
    }
    const successor = successorOf(tx.keys, token);
    unrotated = { id: session.id, user, refreshToken: rotation.tokenHash ? token : successor };
    await tx.db
      .updateTable('sessions')
      .set({ ...rotation, deviceName: session.deviceName ?? deviceName })
      .where('id', '=', session.id)
      .execute();
    return { id: session.id, user, refreshToken: successor };
  }).catch((error: unknown) => {
    if (unrotated && isDiskFull(error)) return unrotated;
    throw error;
  });
}
