export { sayTaxPaid, setTaxAmount } from './change-payment';
