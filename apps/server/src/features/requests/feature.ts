import { requestRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import type { Feature } from '../../http/feature';
import type { Handlers } from '../../http/handler';

export function requestFeature(_deps: Dependencies): Feature<typeof requestRoutes> {
  const refusals = Object.keys(requestRoutes).map((name) => [name, () => Promise.reject(notFound())]);
  return { handlers: Object.fromEntries(refusals) as Handlers<typeof requestRoutes> };
}
