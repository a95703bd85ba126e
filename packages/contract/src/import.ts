import type { Route } from './route';

export const importRoutes = {} as const satisfies Record<string, Route>;
