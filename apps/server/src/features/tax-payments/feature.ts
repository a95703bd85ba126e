import type { taxPaymentRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function taxPaymentFeature(_deps: Dependencies): Feature<typeof taxPaymentRoutes> {
  return { handlers: {} };
}
