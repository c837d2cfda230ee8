let offsetMs = 0;

/** Deadlines are the server's, and a phone's clock can be minutes off. Every answer says what time it is there. */
export function noteServerTime(serverTimeMs: number): void {
  offsetMs = serverTimeMs - Date.now();
}

export function serverNow(): number {
  return Date.now() + offsetMs;
}
