export { DocumentsLayout as default } from '@/features/documents/routes';
