import type { paymentRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export type PaymentOptions = {};

export function paymentFeature(
  _deps: Dependencies,
  _options: PaymentOptions = {},
): Feature<typeof paymentRoutes> {
  return { handlers: {} };
}
