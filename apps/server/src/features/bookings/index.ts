export { type BookingRow, requireBooking } from './rows';
