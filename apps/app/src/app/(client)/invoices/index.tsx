export { ClientInvoiceList as default } from '@/features/invoices/routes';
