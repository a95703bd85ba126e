export { ConsultationsLayout as default } from '@/features/bookings/routes';
