export { StaffInvoicesLayout as default } from '@/features/invoices/routes';
