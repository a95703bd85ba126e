import type { Route } from './route';

export const taxPaymentRoutes = {} as const satisfies Record<string, Route>;
