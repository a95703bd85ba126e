export { ClientInvoiceScreen as default } from '@/features/invoices/detail/client-invoice-screen';
