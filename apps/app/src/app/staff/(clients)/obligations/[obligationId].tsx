export { StaffObligationScreen as default } from '@/features/obligations/staff-obligation-screen';
