export * from './auth';
export * from './dashboard';
export * from './errors';
export * from './kit';
export * from './shell';
export * from './tabs';
export * from './upload';
