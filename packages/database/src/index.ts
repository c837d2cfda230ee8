export * from './client';
export { newId } from './columns';
export * from './errors';
export * from './matching';
export * from './migrate';
export * from './schema';
export * from './statement';
export * from './writes';
export * from './short-reads';
