export { DocumentList as default } from '@/features/documents/routes';
