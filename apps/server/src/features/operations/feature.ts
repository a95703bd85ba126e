import type { operationRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function operationFeature(_deps: Dependencies): Feature<typeof operationRoutes> {
  return { handlers: {} };
}
