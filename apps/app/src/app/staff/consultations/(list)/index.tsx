export { ConsultationList as default } from '@/features/bookings/routes';
