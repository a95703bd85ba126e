import type { Flag } from './columns';

export interface TaxPaymentTables {
  taxPayments: {
    obligationId: string;
    /** JSON: the amount, any reference that staff typed, and what the client says they paid. */
    sealedDetails: string;
    /** Set while there is nothing left to pay, so that no reminder goes. */
    isSettled: Flag;
    version: number;
  };
}
