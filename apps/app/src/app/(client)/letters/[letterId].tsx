export { ClientLetterScreen as default } from '@/features/letters/letter-screen';
