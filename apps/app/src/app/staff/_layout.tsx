export { StaffSide as default } from '@/features/signed-in/side';
