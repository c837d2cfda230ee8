import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useBackend } from '@/contexts/backend';
import type { SocketEvents } from '@/platform/types/server-link';

const connectionEvents = ['connect', 'disconnect'] as const;

/** Listens while the component is mounted. An event is a hint that something changed: REST is the truth. */
export function useSocketEvent<Name extends keyof SocketEvents>(name: Name, listener: SocketEvents[Name]): void {
  const { socket } = useBackend();
  const onEvent = useEffectEvent(listener as (...payload: unknown[]) => void);
  useEffect(() => {
    const relay = (...payload: unknown[]): void => onEvent(...payload);
    socket.on<keyof SocketEvents>(name, relay);
    return () => void socket.off<keyof SocketEvents>(name, relay);
  }, [socket, name]);
}

export function useSocketConnected(): boolean {
  const { socket } = useBackend();
  const subscribe = useCallback(
    (onChange: () => void) => {
      for (const name of connectionEvents) socket.on(name, onChange);
      return () => connectionEvents.forEach((name) => socket.off(name, onChange));
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
