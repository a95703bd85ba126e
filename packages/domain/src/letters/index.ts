export * from './signature';
export * from './states';
export * from './wording';
