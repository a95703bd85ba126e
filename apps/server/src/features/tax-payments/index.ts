export { sayTaxPaid, setTaxAmount } from './change-payment';
export { findTaxDetails } from './details';
