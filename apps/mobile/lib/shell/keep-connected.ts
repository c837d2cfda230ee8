import { onlineManager } from '@tanstack/react-query';
import type { Backend } from '@/lib/backend';

const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 30_000;

/**
 * Socket.IO reconnects by itself after a network fault, but not after the server has dropped or refused it,
 * which it does when the access token expires. Returns how to disconnect for good.
 */
export function keepConnected({ socket, api }: Backend): () => void {
  let stopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function retryLater(): void {
    if (stopped || socket.active || !onlineManager.isOnline()) return;
    clearTimeout(timer);
    timer = setTimeout(retry, Math.min(FIRST_DELAY_MS * 2 ** failures++, LONGEST_DELAY_MS));
  }

  function retry(): void {
    // Any signed-in request renews an expired token, or finds that the session is over.
    api.getMe().then(() => stopped || socket.connect(), retryLater);
  }

  function onConnect(): void {
    failures = 0;
  }

  socket.on('connect', onConnect);
  socket.on('connect_error', retryLater);
  socket.on('disconnect', retryLater);
  const stopWatching = onlineManager.subscribe((online) => (online ? socket.connect() : socket.disconnect()));
  if (onlineManager.isOnline()) socket.connect();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWatching();
    socket.off('connect', onConnect);
    socket.off('connect_error', retryLater);
    socket.off('disconnect', retryLater);
    socket.disconnect();
  };
}
