export { DocumentDetail as default } from '@/features/documents/routes';
