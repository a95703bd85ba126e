import type { workListRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function workListFeature(_deps: Dependencies): Feature<typeof workListRoutes> {
  return { handlers: {} };
}
