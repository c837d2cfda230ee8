export * from './colors';
export * from './measures';
export * from './type';
