import { useSocketConnected } from './use-socket';

const USUAL_MS = 15_000;

/** A query's options, for an answer that must stay fresh on a network that blocks WebSockets. */
export function usePollingWithoutSocket(everyMs = USUAL_MS): { refetchInterval?: number } {
  return useSocketConnected() ? {} : { refetchInterval: everyMs };
}
