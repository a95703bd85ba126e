export { ImportResultScreen as default } from '@/features/import/result-screen';
