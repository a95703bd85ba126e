import type { accountRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function accountFeature(_deps: Dependencies): Feature<typeof accountRoutes> {
  return { handlers: {} };
}
