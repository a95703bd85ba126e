export { ReportDetail as default } from '@/features/documents/routes';
