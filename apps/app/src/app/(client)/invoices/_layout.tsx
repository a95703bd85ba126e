export { ClientInvoicesLayout as default } from '@/features/invoices/routes';
