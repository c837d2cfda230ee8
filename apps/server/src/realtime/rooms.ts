import type { RouteName, ServerEvents } from '@sesafar/contract';

export interface Realtime {
  emit: <Name extends keyof ServerEvents>(
    rooms: string[],
    name: Name,
    event: Parameters<ServerEvents[Name]>[0],
  ) => void;
  disconnect: (room: string) => void;
}

export const ADMINS_ROOM = 'admins';
export const userRoom = (userId: string): string => `user:${userId}`;
export const threadRoom = (threadId: string): string => `thread:${threadId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Tells these users' open apps to fetch the routes again. */
export function markStale({ realtime }: { realtime: Realtime }, userIds: string[], routes: RouteName[]): void {
  realtime.emit(userIds.map(userRoom), 'stale', { routes });
}

/** Tells open Admin Consoles that what waits for them has changed. They hear of an order's steps already. */
export function markQueuesStale({ realtime }: { realtime: Realtime }): void {
  realtime.emit([ADMINS_ROOM], 'stale', { routes: ['getQueues'] });
}
