export * from './contents';
export * from './references';
export * from './search';
