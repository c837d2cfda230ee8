export * from './mail';
export * from './partners';
