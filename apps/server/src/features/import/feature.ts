import type { importRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function importFeature(_deps: Dependencies): Feature<typeof importRoutes> {
  return { handlers: {} };
}
