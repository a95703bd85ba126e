import type { callRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function callFeature(_deps: Dependencies): Feature<typeof callRoutes> {
  return { handlers: {} };
}
