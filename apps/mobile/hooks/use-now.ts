import { MINUTE_MS } from '@sesafar/rules';
import { useMemo, useSyncExternalStore } from 'react';

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS);

// Looking every second also catches a phone that wakes, or whose clock is set.
export function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The start of this minute, by the device's own clock. */
export function useNow(): Date {
  const minute = useSyncExternalStore(everySecond, thisMinute);
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
