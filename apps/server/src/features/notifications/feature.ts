import type { notificationRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function notificationFeature(_deps: Dependencies): Feature<typeof notificationRoutes> {
  return { handlers: {} };
}
