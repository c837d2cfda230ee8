export * from './client';
export { newId } from './columns';
export * from './errors';
export * from './migrate';
export * from './schema';
export * from './statement';
