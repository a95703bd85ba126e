import type { accountRoutes } from '@portal/contract';
import { type Caller, requirePerson } from '../../core/access';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError, notFound } from '../../core/errors';
import { findFirm } from '../../core/firm';
import { SharedLimit } from '../../core/rate-limit';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import type { Handlers } from '../../http/handler';
import { getPerson } from '../people';
import {
  findSecondFactor,
  hashChosenPassword,
  type Proofs,
  requireMailer,
  requireSignedInUser,
  secretHash,
  sendProofCode,
  setTwoFactorRequired,
  shutOutDevices,
} from '../sign-in';
import {
  cancelEmailChange,
  deleteExpiredEmailChanges,
  findEmailChange,
  moveToEmail,
  requestEmailChange,
} from './change-email';
import { changeName } from './change-name';
import { changePassword } from './change-password';
import { getAccount, getTwoFactorPolicy, listDevices } from './read-account';
import { restoreAccess } from './restore-access';
import {
  renewRecoveryCodes,
  resetTwoFactor,
  startTwoFactor,
  turnOffTwoFactor,
  turnOnTwoFactor,
} from './two-factor';

export function accountFeature(deps: Dependencies, proofs: Proofs): Feature<typeof accountRoutes> {
  const mailRequests = new SharedLimit(deps, 'mail by user', { limit: 10, windowMs: 60 * MINUTE_MS });

  async function admitMailRequest({ userId }: Caller): Promise<void> {
    requireMailer(deps);
    await mailRequests.take(userId);
  }

  const handlers: Handlers<typeof accountRoutes> = {
    getAccount: ({ caller }) => getAccount(deps, caller),

    updateProfile: async ({ caller, body: { name }, tx }) =>
      changeName(tx, deps, await requireSignedInUser(tx.db, caller), name),

    requestProofCode: ({ caller }) =>
      transact(deps, caller.userId, async (tx) => {
        await admitMailRequest(caller);
        await sendProofCode(tx, await requireSignedInUser(tx.db, caller));
      }),

    async changePassword(exchange) {
      const { caller, body } = exchange;
      const { name, email } = await requireSignedInUser(deps.db, caller);
      const firmName = (await findFirm(deps.db))?.name ?? '';
      const passwordHash = await hashChosenPassword(body.password, [name, email, firmName]);
      await proofs.transact(exchange, async (tx, user) => {
        await changePassword(tx, deps, user, passwordHash);
        if (body.endsOtherSessions) await shutOutDevices(tx, deps, user, { keptId: caller.sessionId });
      });
    },

    requestEmailChange: (exchange) =>
      proofs.transact(exchange, async (tx, user) => {
        await admitMailRequest(exchange.caller);
        return requestEmailChange(tx, user, exchange.caller.sessionId, exchange.body.email);
      }),

    confirmEmailChange: ({ caller, body }) =>
      transact(deps, caller.userId, async (tx) => {
        const change = await findEmailChange(tx.db, tx.now, caller.userId);
        const isRight = async (): Promise<boolean> => change?.codeHash === secretHash(tx.keys, body.code);
        if (!change || !(await proofs.guessInSession(caller, isRight))) {
          throw fieldError(
            'code',
            'This code is wrong or has expired. Check it, or start again.',
            'wrong_code',
          );
        }
        return moveToEmail(tx, deps, await requireSignedInUser(tx.db, caller), change.email);
      }),

    cancelEmailChange: ({ caller }) =>
      transact(deps, caller.userId, (tx) => cancelEmailChange(tx, caller.userId)),

    listDevices: async ({ caller }) => ({ items: await listDevices(deps.db, caller) }),

    signOutDevice: ({ caller, params }) =>
      transact(deps, caller.userId, async (tx) => {
        const user = await requireSignedInUser(tx.db, caller);
        if ((await shutOutDevices(tx, deps, user, params)) === 0) throw notFound();
      }),

    signOutOtherDevices: ({ caller }) =>
      transact(deps, caller.userId, async (tx) => {
        await shutOutDevices(tx, deps, await requireSignedInUser(tx.db, caller), {
          keptId: caller.sessionId,
        });
      }),

    startTwoFactor: ({ caller }) => startTwoFactor(deps, caller),

    turnOnTwoFactor: (exchange) =>
      proofs.transact(exchange, async (tx, user) => ({
        recoveryCodes: await turnOnTwoFactor(tx, deps, user, { ...exchange.body, caller: exchange.caller }),
      })),

    turnOffTwoFactor: (exchange) => proofs.transact(exchange, (tx, user) => turnOffTwoFactor(tx, deps, user)),

    renewRecoveryCodes: (exchange) =>
      proofs.transact(exchange, async (tx, user) => ({ recoveryCodes: await renewRecoveryCodes(tx, user) })),

    getTwoFactorPolicy: ({ caller }) => getTwoFactorPolicy(deps.db, caller),

    setTwoFactorPolicy: ({ caller, body }) =>
      transact(deps, caller.userId, (tx) => setTwoFactorRequired(tx, caller.firmId, body.isRequired)),

    async getPersonTwoFactor({ caller, params }) {
      const { id } = await requirePerson(deps.db, caller.firmId, params.userId);
      return { isOn: (await findSecondFactor(deps.db, id)) !== undefined };
    },

    async resetTwoFactor(exchange) {
      const { caller, params } = exchange;
      const person = await requirePerson(deps.db, caller.firmId, params.userId);
      if (person.id === caller.userId)
        throw new ApiError('conflict', 'Change your own second factor in Settings.');
      await proofs.transact(exchange, (tx) => resetTwoFactor(tx, deps, person));
    },

    async restoreAccess(exchange) {
      const { caller, params, body } = exchange;
      const { id } = await requirePerson(deps.db, caller.firmId, params.userId);
      if (id === caller.userId) throw new ApiError('conflict', 'Change how you sign in under Settings.');
      return proofs.transact(exchange, async (tx) =>
        restoreAccess(tx, deps, await getPerson(tx.db, caller.firmId, id), body.email),
      );
    },
  };
  return { handlers, nightly: [deleteExpiredEmailChanges] };
}
