import type { backupRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function backupFeature(_deps: Dependencies): Feature<typeof backupRoutes> {
  return { handlers: {} };
}
