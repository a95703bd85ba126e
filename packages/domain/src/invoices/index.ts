export * from './ageing';
export * from './bank-account';
export * from './credit';
export * from './lines';
export * from './numbering';
export * from './repeats';
export * from './standing';
export * from './vat-number';
