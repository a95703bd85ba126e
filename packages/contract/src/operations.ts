import type { Route } from './route';

export const operationRoutes = {} as const satisfies Record<string, Route>;
