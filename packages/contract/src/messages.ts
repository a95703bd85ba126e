import type { Route } from './route';

export const messageRoutes = {} as const satisfies Record<string, Route>;
