import type { messageRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function messageFeature(_deps: Dependencies): Feature<typeof messageRoutes> {
  return { handlers: {} };
}
