import { RECOVERY_CODE_LENGTH, type User } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { Secret, TOTP } from 'otpauth';
import { audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import { inFours, randomCode } from './codes';
import { secretHash } from './one-time-links';

const RECOVERY_CODE_COUNT = 10;

type Member = Pick<User, 'id' | 'firmId' | 'role'>;

const keyRecord = (userId: string): string => `second-factor:${userId}`;

export function findSecondFactor(db: Database, userId: string): Promise<Row<'secondFactors'> | undefined> {
  return db.selectFrom('secondFactors').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function isTwoFactorRequired(
  db: Database,
  { firmId, role }: Omit<Member, 'id'>,
): Promise<boolean> {
  if (!isStaff(role)) return false;
  const firms = await db.selectFrom('twoFactorFirms').selectAll().where('firmId', '=', firmId).execute();
  return firms.length > 0;
}

/** The 30-second step that a code is right for. One step either side of now allows for a slow clock or typist. */
export function stepOfCode(key: string, code: string, now: Date, lastStep?: number): number | undefined {
  const totp = new TOTP({ secret: Secret.fromBase32(key) });
  const timestamp = now.getTime();
  const delta = totp.validate({ token: code, timestamp, window: 1, afterCounter: lastStep });
  return delta === null ? undefined : totp.counter({ timestamp }) + delta;
}

export async function useAuthenticatorCode(
  tx: Tx,
  factor: Row<'secondFactors'>,
  code: string,
): Promise<boolean> {
  const { userId, sealedKey } = factor;
  const lastStep = stepOfCode(tx.keys.unseal(keyRecord(userId), sealedKey), code, tx.now, factor.lastStep);
  if (lastStep === undefined) return false;
  await tx.db.updateTable('secondFactors').set({ lastStep }).where('userId', '=', userId).execute();
  return true;
}

export async function useRecoveryCode(tx: Tx, user: Member, code: string): Promise<boolean> {
  const used = await tx.db
    .deleteFrom('recoveryCodes')
    .where((eb) => eb.and({ userId: user.id, codeHash: secretHash(tx.keys, code) }))
    .returning('userId')
    .executeTakeFirst();
  if (!used) return false;
  await audit(tx, {
    action: 'twoFactor.recovered',
    firmId: user.firmId,
    actorId: user.id,
    subjectId: user.id,
  });
  return true;
}

/** Returns the codes, which are stored only as hashes. */
export async function replaceRecoveryCodes(tx: Tx, userId: string): Promise<string[]> {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () => randomCode(RECOVERY_CODE_LENGTH));
  await tx.db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await tx.db
    .insertInto('recoveryCodes')
    .values(codes.map((code) => ({ userId, codeHash: secretHash(tx.keys, code) })))
    .execute();
  return codes.map(inFours);
}

/** Its recovery codes go with it. False if there was none. */
export async function removeSecondFactor(tx: Tx, userId: string): Promise<boolean> {
  const removed = tx.db.deleteFrom('secondFactors').where('userId', '=', userId).returning('userId');
  return (await removed.execute()).length > 0;
}

/** Replaces any earlier key, and returns the new recovery codes. */
export async function saveSecondFactor(
  tx: Tx,
  userId: string,
  key: string,
  lastStep: number,
): Promise<string[]> {
  await removeSecondFactor(tx, userId);
  const sealedKey = tx.keys.seal('credentials', keyRecord(userId), key);
  await tx.db.insertInto('secondFactors').values({ userId, sealedKey, lastStep }).execute();
  await tx.db.updateTable('sessions').set({ mustEnrol: 0 }).where('userId', '=', userId).execute();
  return replaceRecoveryCodes(tx, userId);
}

/** Each session carries the outcome, so that the check on every request needs no further query. */
export async function setTwoFactorRequired(tx: Tx, firmId: string, isRequired: boolean): Promise<void> {
  await tx.db.deleteFrom('twoFactorFirms').where('firmId', '=', firmId).execute();
  if (isRequired) await tx.db.insertInto('twoFactorFirms').values({ firmId }).execute();
  const staffWithout = tx.db
    .selectFrom('users')
    .select('id')
    .where('firmId', '=', firmId)
    .where('role', '!=', 'client')
    .where('id', 'not in', tx.db.selectFrom('secondFactors').select('userId'));
  await tx.db
    .updateTable('sessions')
    .set({ mustEnrol: isRequired ? 1 : 0 })
    .where('userId', 'in', staffWithout)
    .execute();
  const action = isRequired ? 'twoFactor.required' : 'twoFactor.optional';
  await audit(tx, { action, firmId, subjectId: firmId });
  tx.notices.push({ event: { topic: 'account' }, staffOf: firmId });
}
