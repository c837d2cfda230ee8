import { useEffect, useState } from 'react';
import { serverClock, serverNow } from '@/lib/server-clock';

/** The server's time in epoch ms, read again every `everyMs`. */
export function useServerNow(everyMs = 1000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const read = (): void => setNow(serverNow());
    const timer = setInterval(read, everyMs);
    const unsubscribe = serverClock.subscribe(read);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}
