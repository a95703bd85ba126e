import type { leaverRoutes } from '@portal/contract';
import { type Caller, requireEntity, requirePerson } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { type Tx, transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import type { Handlers } from '../../http/handler';
import { type Proofs, requireSignedInUser } from '../sign-in';
import { deactivateStaff, reactivateStaff } from './deactivate-staff';
import { deleteAccount } from './delete-account';
import { endEngagement, resumeEngagement } from './engagement';
import { eraseRecords, finishErasures } from './erase-records';
import { handoverZip, type SignedCopiesOf } from './handover-zip';
import { getLeaverReviews } from './reviews';

export function leaverFeature(
  deps: Dependencies,
  { proofs, signedCopiesOf }: { proofs: Proofs; signedCopiesOf: SignedCopiesOf },
): Feature<typeof leaverRoutes> {
  /** The caller may have been deactivated while this request waited its turn. */
  function change<Result>(caller: Caller, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return transact(deps, caller.userId, async (tx) => {
      await requireSignedInUser(tx.db, caller);
      return work(tx);
    });
  }

  const handlers: Handlers<typeof leaverRoutes> = {
    deactivateStaff: ({ caller, params, body }) =>
      change(caller, async (tx) =>
        deactivateStaff(tx, deps, await requirePerson(tx.db, caller.firmId, params.userId), body.successorId),
      ),

    reactivateStaff: ({ caller, params }) =>
      change(caller, async (tx) =>
        reactivateStaff(tx, await requirePerson(tx.db, caller.firmId, params.userId)),
      ),

    endEngagement: ({ caller, params }) =>
      change(caller, async (tx) => endEngagement(tx, await requireEntity(tx.db, caller, params.entityId))),

    resumeEngagement: ({ caller, params }) =>
      change(caller, async (tx) => resumeEngagement(tx, await requireEntity(tx.db, caller, params.entityId))),

    eraseRecords: ({ caller, params }) =>
      change(caller, async (tx) => eraseRecords(tx, await requireEntity(tx.db, caller, params.entityId))),

    getHandoverZip: ({ caller, params }) => handoverZip(deps, signedCopiesOf, caller, params.entityId),

    getLeaverReviews: ({ caller }) => getLeaverReviews(deps, caller.firmId),

    deleteAccount: (exchange) => proofs.transact(exchange, (tx, user) => deleteAccount(tx, deps, user)),
  };
  return { handlers, nightly: [finishErasures] };
}
