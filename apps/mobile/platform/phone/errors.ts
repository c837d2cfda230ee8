import type { WatchErrors } from '../types/errors';

/** Saving a report takes far less. It may also be sent in this time, which matters if the app dies at every start. */
const WAIT_BEFORE_DYING_MS = 1500;

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
};

export const watchErrors: WatchErrors = (report) => {
  // React Native's own handler ends the app on a fatal error.
  const handOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeUp = new Promise((resolve) => setTimeout(resolve, WAIT_BEFORE_DYING_MS));
    void Promise.race([report('uncaught', error), timeUp]).finally(() => handOn(error, isFatal));
  });
  // React Native leaves this off in a release.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => void report('rejection', reason),
  });
};
