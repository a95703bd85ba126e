import type { Route } from './route';

export const requestRoutes = {} as const satisfies Record<string, Route>;
