export { ConsultationListLayout as default } from '@/features/bookings/routes';
