export { type Company, kindOf } from './company';
export { mergeCompany } from './merge';
export { saveCompany } from './save-company';
