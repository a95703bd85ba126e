export { ReportList as default } from '@/features/documents/routes';
