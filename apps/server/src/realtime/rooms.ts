import type { ServerEvents, Topic } from '@sesafar/contract';

export interface Realtime {
  emit: <Name extends Exclude<keyof ServerEvents, 'stale'>>(
    rooms: string[],
    name: Name,
    event: Parameters<ServerEvents[Name]>[0],
  ) => void;
  stale: (rooms: string[], topics: readonly Topic[]) => void;
  disconnect: (room: string) => void;
}

/** For a process that has no sockets. */
export const nobodyListens: Realtime = { emit: () => undefined, stale: () => undefined, disconnect: () => undefined };

export const ADMINS_ROOM = 'admins';
export const userRoom = (userId: string): string => `user:${userId}`;
export const threadRoom = (threadId: string): string => `thread:${threadId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Tells these users' open apps to fetch again what reads these topics. A caller hears of their route's `changes` anyway. */
export function markStale({ realtime }: { realtime: Realtime }, userIds: string[], ...topics: Topic[]): void {
  realtime.stale([...new Set(userIds)].map(userRoom), topics);
}

export function markStaleForAdmins({ realtime }: { realtime: Realtime }, ...topics: Topic[]): void {
  realtime.stale([ADMINS_ROOM], topics);
}
