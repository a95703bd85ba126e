export { BookScreen as default } from '@/features/bookings/book/book-screen';
