import type { leaverRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function leaverFeature(_deps: Dependencies): Feature<typeof leaverRoutes> {
  return { handlers: {} };
}
