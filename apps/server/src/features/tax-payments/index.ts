export { sayTaxPaid, setTaxAmount } from './change-payment';
export { openTaxDetails } from './details';
