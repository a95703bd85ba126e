import { availabilityRoutes } from './availability';
import { consultationRoutes } from './consultations';

export * from './availability';
export { type Booking, booking } from './booking';
export * from './consultations';

export const bookingRoutes = { ...availabilityRoutes, ...consultationRoutes };
