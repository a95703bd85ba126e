import type { Account, Device, OutputOf } from '@portal/contract';
import { type Caller, IS_STAFF } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import type { Database } from '../../db/schema';
import { isTwoFactorRequired } from '../sign-in';
import { findEmailChange } from './change-email';

const MOST_DEVICES = 100;

export async function getAccount({ db, clock }: Dependencies, caller: Caller): Promise<Account> {
  const { userId } = caller;
  const row = await db
    .selectFrom('credentials')
    .leftJoin('secondFactors', 'secondFactors.userId', 'credentials.userId')
    .select((eb) => [
      'passwordHash',
      'lastStep',
      eb
        .selectFrom('recoveryCodes')
        .select(eb.fn.countAll().as('count'))
        .where('userId', '=', userId)
        .as('codes'),
    ])
    .where('credentials.userId', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    hasPassword: row.passwordHash !== null,
    hasTwoFactor: row.lastStep !== null,
    isTwoFactorRequired: await isTwoFactorRequired(db, caller),
    recoveryCodesLeft: Number(row.codes),
    pendingEmail: (await findEmailChange(db, clock.now(), userId))?.email ?? null,
  };
}

/** A device in use refreshes its token every 15 minutes, so its last use is known without a write on each request. */
export async function listDevices(db: Database, { userId, sessionId }: Caller): Promise<Device[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'rotatedAt'])
    .where('userId', '=', userId)
    .orderBy((eb) => eb('id', '=', sessionId), 'desc')
    .orderBy('rotatedAt', 'desc')
    .orderBy('id')
    .limit(MOST_DEVICES)
    .execute();
  return rows.map(({ id, deviceName, createdAt, rotatedAt }) => ({
    id,
    name: deviceName ?? 'Unknown device',
    isCurrent: id === sessionId,
    signedInAt: createdAt,
    lastUsedAt: rotatedAt,
  }));
}

export async function getTwoFactorPolicy(
  db: Database,
  admin: Caller,
): Promise<OutputOf<'getTwoFactorPolicy'>> {
  const staffWithout = await db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select(['id', 'name'])
    .where('firmId', '=', admin.firmId)
    .where(IS_STAFF)
    .where('leftAt', 'is', null)
    .where('id', 'not in', db.selectFrom('secondFactors').select('userId'))
    .orderBy('sortName')
    .execute();
  return { isRequired: await isTwoFactorRequired(db, admin), staffWithout };
}
