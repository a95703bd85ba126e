import { accountRoutes } from './account';
import { auditLogRoutes } from './audit-log';
import { bookingRoutes } from './bookings';
import { calendarFeedRoutes } from './calendar-feeds';
import { callRoutes } from './calls';
import { documentRoutes } from './documents';
import { entityRoutes } from './entities';
import { firmRoutes } from './firm';
import { idCheckRoutes } from './id-checks';
import { invoiceRoutes } from './invoices';
import { leaverRoutes } from './leavers';
import { letterRoutes } from './letters';
import { notificationRoutes } from './notifications';
import { obligationRoutes } from './obligations';
import { paymentRoutes } from './payments';
import { peopleRoutes } from './people';
import { portalRoutes } from './portal';
import type { RouteInput, RouteOutput } from './route';
import { signInRoutes } from './sign-in';

export * from './account';
export * from './audit-log';
export * from './bookings';
export * from './calendar-feeds';
export * from './calls';
export * from './documents';
export * from './entities';
export * from './errors';
export * from './fields';
export * from './firm';
export * from './id-checks';
export * from './invoices';
export * from './leavers';
export * from './letters';
export * from './links';
export * from './live';
export * from './notifications';
export * from './obligations';
export * from './payments';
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
  ...letterRoutes,
  ...idCheckRoutes,
  ...firmRoutes,
  ...invoiceRoutes,
  ...paymentRoutes,
  ...bookingRoutes,
  ...callRoutes,
  ...accountRoutes,
  ...notificationRoutes,
  ...leaverRoutes,
  ...auditLogRoutes,
  ...calendarFeedRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type InputOf<Name extends RouteName> = RouteInput<Routes[Name]>;
export type OutputOf<Name extends RouteName> = RouteOutput<Routes[Name]>;
