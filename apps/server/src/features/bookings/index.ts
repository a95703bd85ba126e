export { saveAvailability } from './availability';
export { cancelBookingsAbout } from './cancel-booking';
export { type BookingRow, insertBooking, requireBooking } from './rows';
