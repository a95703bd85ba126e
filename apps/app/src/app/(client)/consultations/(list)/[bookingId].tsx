export { ConsultationScreen as default } from '@/features/bookings/consultation-screen';
