import type { registerRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function registerFeature(_deps: Dependencies): Feature<typeof registerRoutes> {
  return { handlers: {} };
}
