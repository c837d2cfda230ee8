export * from './documents';
export * from './family';
export * from './mail';
export * from './money';
export * from './orders';
export * from './papers';
export * from './partners';
export * from './profile';
