import type { letterRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function letterFeature(_deps: Dependencies): Feature<typeof letterRoutes> {
  return { handlers: {} };
}
