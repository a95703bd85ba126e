import type { firmRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function firmFeature(_deps: Dependencies): Feature<typeof firmRoutes> {
  return { handlers: {} };
}
