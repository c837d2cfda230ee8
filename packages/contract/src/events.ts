import { z } from 'zod';
import { MINUTE_MS, type OrderStatus } from '@sesafar/rules';
import type { RouteName } from './client';
import { id } from './fields';
import type { RefusalBody } from './refusals';
import type { Access } from './route';
import { chatMessage, chatThread, newMessage, type ChatMessage } from './support';

/** What the server sends over the socket. An event is a hint, and REST is the truth. */
export interface ServerEvents {
  'order:status': (event: { orderId: string; status: OrderStatus }) => void;
  /** To the sockets that have joined its thread. */
  'message:new': (message: ChatMessage) => void;
  /** A notification that cannot wait has come. It is the newest one with this target. */
  'notice:urgent': (event: { target: string }) => void;
  /** What these routes last answered to this user has changed. */
  stale: (event: { routes: RouteName[] }) => void;
}

export interface ClientEvent {
  summary: string;
  access: Exclude<Access, 'public'>;
  input: z.ZodType<object, object>;
  output: z.ZodType<object>;
  /** For each user, over all their sockets. */
  limit: { times: number; perMs: number };
}

/** What a client may emit. As with a route, the server's checks and the app's types come from the entry. */
export const clientEvents = {
  'thread:join': {
    summary: "Subscribes to the thread's `message:new` events, and returns the thread",
    access: 'user',
    input: z.object({ threadId: id }),
    output: chatThread,
    limit: { times: 300, perMs: MINUTE_MS },
  },
  'message:send': {
    summary: 'Sends a message and returns it. This reopens a closed thread',
    access: 'user',
    input: newMessage,
    output: chatMessage,
    limit: { times: 300, perMs: 5 * MINUTE_MS },
  },
  'thread:read': {
    summary: "Records that the sender's side has read up to this message",
    access: 'user',
    input: z.object({ threadId: id, seq: z.int().min(1) }),
    output: z.object({}),
    limit: { times: 300, perMs: MINUTE_MS },
  },
} as const satisfies Record<string, ClientEvent>;

export type ClientEventName = keyof typeof clientEvents;
export const clientEventNames = Object.keys(clientEvents) as ClientEventName[];

export type EventInput<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]['input']>;
export type ParsedEvent<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]['input']>;
export type EventOutput<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]['output']>;

export type Acknowledgement<Name extends ClientEventName> =
  ({ ok: true } & EventOutput<Name>) | ({ ok: false } & RefusalBody);
