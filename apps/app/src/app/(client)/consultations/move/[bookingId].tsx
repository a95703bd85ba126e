export { MoveScreen as default } from '@/features/bookings/book/move-screen';
