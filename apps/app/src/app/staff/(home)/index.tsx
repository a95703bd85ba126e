export { StaffHomeScreen as default } from '@/features/staff-home/staff-home-screen';
