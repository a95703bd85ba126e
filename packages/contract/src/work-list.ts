import type { Route } from './route';

export const workListRoutes = {} as const satisfies Record<string, Route>;
