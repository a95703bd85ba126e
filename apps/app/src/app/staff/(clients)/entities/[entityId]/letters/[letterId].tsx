export { StaffLetterScreen as default } from '@/features/letters/letter-screen';
