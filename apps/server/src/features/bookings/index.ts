export { saveAvailability } from './availability';
export { consultationEvent } from './calendar-file';
export { cancelBookingsAbout } from './cancel-booking';
export { closeDiary, eraseBookings, handOverBookings } from './leaving';
export { announceSlots, type BookingRow, bookingsSeenBy, insertBooking, requireBooking } from './rows';
