export * from './availability';
export * from './rules';
export * from './slots';
export * from './wording';
