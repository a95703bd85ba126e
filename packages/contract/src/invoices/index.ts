import { correctionRoutes } from './corrections';
import { debtRoutes } from './debts';
import { issuedInvoiceRoutes } from './issued';
import { numberingRoutes } from './numbering';
import { repeatingInvoiceRoutes } from './repeating';

export * from './amounts';
export * from './corrections';
export * from './debts';
export * from './issued';
export * from './numbering';
export * from './repeating';

export const invoiceRoutes = {
  ...issuedInvoiceRoutes,
  ...correctionRoutes,
  ...repeatingInvoiceRoutes,
  ...debtRoutes,
  ...numberingRoutes,
};
