import type { Route } from './route';

export const registerRoutes = {} as const satisfies Record<string, Route>;
