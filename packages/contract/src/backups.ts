import type { Route } from './route';

export const backupRoutes = {} as const satisfies Record<string, Route>;
