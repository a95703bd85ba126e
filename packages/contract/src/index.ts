import { accountRoutes } from './account';
import { auditLogRoutes } from './audit-log';
import { bookingRoutes } from './bookings';
import { calendarFeedRoutes } from './calendar-feeds';
import { callRoutes } from './calls';
import { documentRoutes } from './documents';
import { entityRoutes } from './entities';
import { firmRoutes } from './firm';
import { idCheckRoutes } from './id-checks';
import { importRoutes } from './import';
import { inboxRoutes } from './inbox';
import { invoiceRoutes } from './invoices';
import { leaverRoutes } from './leavers';
import { letterRoutes } from './letters';
import { messageRoutes } from './messages';
import { notificationRoutes } from './notifications';
import { obligationRoutes } from './obligations';
import { operationRoutes } from './operations';
import { paymentRoutes } from './payments';
import { peopleRoutes } from './people';
import { portalRoutes } from './portal';
import { registerRoutes } from './register';
import { requestRoutes } from './requests';
import { factsOf, type RouteFacts, type RouteInput, type RouteOutput } from './route';
import { signInRoutes } from './sign-in';
import { taxPaymentRoutes } from './tax-payments';
import { workListRoutes } from './work-list';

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
export * from './import';
export * from './inbox';
export * from './invoices';
export * from './leavers';
export * from './letters';
export * from './links';
export * from './live';
export * from './messages';
export * from './notifications';
export * from './obligations';
export * from './operations';
export * from './payments';
export * from './people';
export * from './portal';
export * from './register';
export * from './requests';
export * from './route';
export * from './sign-in';
export * from './tax-payments';
export * from './work-list';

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
  ...importRoutes,
  ...registerRoutes,
  ...workListRoutes,
  ...taxPaymentRoutes,
  ...requestRoutes,
  ...messageRoutes,
  ...inboxRoutes,
  ...operationRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type InputOf<Name extends RouteName> = RouteInput<Routes[Name]>;
export type OutputOf<Name extends RouteName> = RouteOutput<Routes[Name]>;

export const routeFacts = Object.fromEntries(
  Object.entries(routes).map(([name, route]) => [name, factsOf(route)]),
) as Record<RouteName, RouteFacts>;
