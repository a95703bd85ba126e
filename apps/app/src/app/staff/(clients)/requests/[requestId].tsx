export { StaffRequestScreen as default } from '@/features/requests/review/staff-request-screen';
