import type { requestRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function requestFeature(_deps: Dependencies): Feature<typeof requestRoutes> {
  return { handlers: {} };
}
