export { HoursScreen as default } from '@/features/bookings/hours/hours-screen';
