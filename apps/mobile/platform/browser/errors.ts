import type { WatchErrors } from '../types/errors';

export const watchErrors: WatchErrors = (report) => {
  // The browser's own notices, and the faults of an extension's script, come with no error.
  addEventListener('error', ({ error }) => void (error && report('uncaught', error)));
  addEventListener('unhandledrejection', ({ reason }) => void report('rejection', reason));
};
