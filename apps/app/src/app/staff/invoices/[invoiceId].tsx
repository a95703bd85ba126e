export { StaffInvoiceScreen as default } from '@/features/invoices/detail/staff-invoice-screen';
