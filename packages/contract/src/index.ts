import { documentRoutes } from './documents';
import { entityRoutes } from './entities';
import { obligationRoutes } from './obligations';
import { peopleRoutes } from './people';
import { portalRoutes } from './portal';
import type { RouteInput, RouteOutput } from './route';
import { signInRoutes } from './sign-in';

export * from './documents';
export * from './entities';
export * from './errors';
export * from './fields';
export * from './links';
export * from './live';
export * from './obligations';
export * from './people';
export * from './portal';
export * from './route';
export * from './sign-in';

/** Every route of the API, by name. */
export const routes = {
  ...portalRoutes,
  ...signInRoutes,
  ...peopleRoutes,
  ...entityRoutes,
  ...obligationRoutes,
  ...documentRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type InputOf<Name extends RouteName> = RouteInput<Routes[Name]>;
export type OutputOf<Name extends RouteName> = RouteOutput<Routes[Name]>;
