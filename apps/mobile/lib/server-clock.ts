import { createStore } from 'zustand';

/** A smaller difference is only the time that an answer spent on its way. */
const TOLERANCE_MS = 1000;

export const serverClock = createStore(() => ({ offsetMs: 0 }));

/** Deadlines are the server's, and a phone's clock can be minutes off. Every answer says what time it is there. */
export function noteServerTime(serverTimeMs: number): void {
  if (Math.abs(serverTimeMs - serverNow()) > TOLERANCE_MS)
    serverClock.setState({ offsetMs: serverTimeMs - Date.now() });
}

export function serverNow(): number {
  return Date.now() + serverClock.getState().offsetMs;
}
