import type { inboxRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function inboxFeature(_deps: Dependencies): Feature<typeof inboxRoutes> {
  return { handlers: {} };
}
