export * from './chasing';
export * from './items';
export * from './templates';
