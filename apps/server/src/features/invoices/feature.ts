import type { invoiceRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function invoiceFeature(_deps: Dependencies): Feature<typeof invoiceRoutes> {
  return { handlers: {} };
}
