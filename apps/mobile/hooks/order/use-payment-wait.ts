import { SECOND_MS } from '@sesafar/rules';
import { useEffect, useState } from 'react';

/** The server asks the gateway about an open attempt every half minute, so by now a lost callback has been made up for. */
const PATIENCE_MS = 45 * SECOND_MS;

export function useWaitedLong(paying = false): boolean {
  const [waitedLong, setWaitedLong] = useState(false);
  useEffect(() => {
    if (paying) return;
    const timer = setTimeout(() => setWaitedLong(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setWaitedLong(false);
    };
  }, [paying]);
  return waitedLong;
}
