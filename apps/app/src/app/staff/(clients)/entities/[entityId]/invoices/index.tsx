export { StaffInvoiceList as default } from '@/features/invoices/routes';
