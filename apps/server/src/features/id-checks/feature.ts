import type { idCheckRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function idCheckFeature(_deps: Dependencies): Feature<typeof idCheckRoutes> {
  return { handlers: {} };
}
