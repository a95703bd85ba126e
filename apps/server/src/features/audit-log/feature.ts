import type { auditLogRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function auditLogFeature(_deps: Dependencies): Feature<typeof auditLogRoutes> {
  return { handlers: {} };
}
