export { ClientLettersScreen as default } from '@/features/letters/letters-screen';
