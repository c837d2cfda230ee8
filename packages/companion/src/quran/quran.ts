export * from './contents';
export * from './search';
