export { StaffLettersScreen as default } from '@/features/letters/letters-screen';
