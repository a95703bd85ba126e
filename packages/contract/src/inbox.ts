import type { Route } from './route';

export const inboxRoutes = {} as const satisfies Record<string, Route>;
