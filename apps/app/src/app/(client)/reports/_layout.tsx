export { ReportsLayout as default } from '@/features/documents/routes';
