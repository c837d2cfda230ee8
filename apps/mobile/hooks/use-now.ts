import { MINUTE_MS } from '@sesafar/rules';
import { useMemo, useSyncExternalStore } from 'react';
import { serverClock } from '@/lib/server-clock';

// Looking every second also catches a phone that wakes, or whose clock is set.
export function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  const unsubscribe = serverClock.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The start of this minute, by the device's own clock unless given another. */
export function useNow(clock: () => number = Date.now): Date {
  const minute = useSyncExternalStore(watchClock, () => Math.floor(clock() / MINUTE_MS));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
