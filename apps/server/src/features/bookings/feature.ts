import type { bookingRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function bookingFeature(_deps: Dependencies): Feature<typeof bookingRoutes> {
  return { handlers: {} };
}
