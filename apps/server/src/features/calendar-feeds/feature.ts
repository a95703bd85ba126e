import type { calendarFeedRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';

export function calendarFeedFeature(_deps: Dependencies): Feature<typeof calendarFeedRoutes> {
  return { handlers: {} };
}
