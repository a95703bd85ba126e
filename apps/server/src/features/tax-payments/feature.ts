import type { taxPaymentRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';
import { sayTaxPaid, setTaxAmount, unsayTaxPaid } from './change-payment';
import { getTaxPayment, listMyTasks, requirePayable } from './read-payments';

export function taxPaymentFeature(deps: Dependencies): Feature<typeof taxPaymentRoutes> {
  return {
    handlers: {
      listMyTasks: ({ caller }) => listMyTasks(deps, caller),

      getTaxPayment: async ({ caller, params }) =>
        getTaxPayment(deps, await requirePayable(deps.db, caller, params.obligationId)),

      setTaxAmount: async ({ tx, caller, params, body }) =>
        setTaxAmount(tx, await requirePayable(tx.db, caller, params.obligationId), body),

      sayTaxPaid: async ({ tx, caller, params, body }) =>
        sayTaxPaid(
          tx,
          await requirePayable(tx.db, caller, params.obligationId),
          caller.userId,
          body.amountPence,
        ),

      unsayTaxPaid: async ({ tx, caller, params }) =>
        unsayTaxPaid(tx, await requirePayable(tx.db, caller, params.obligationId)),
    },
  };
}
