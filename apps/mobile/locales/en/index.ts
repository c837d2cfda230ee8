export * from './kit';
export * from './shell';
