export { saveAvailability } from './availability';
export { consultationEvent } from './calendar-file';
export { cancelBookingsAbout } from './cancel-booking';
export { type BookingRow, bookingsSeenBy, insertBooking, requireBooking } from './rows';
