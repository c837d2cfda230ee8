import type {
  Acknowledgement,
  ClientEventName,
  EventInput,
  HttpOptions,
  Input,
  Output,
  RouteName,
  ServerEvents,
} from '@sesafar/contract';
import type { PickedFile } from './file-picker';

export type SocketEvents = ServerEvents & Record<'connect' | 'connect_error' | 'disconnect', () => void>;

/** The part of a Socket.IO client that the app uses. */
export interface AppSocket {
  readonly connected: boolean;
  /** Connected, or about to reconnect by itself. */
  readonly active: boolean;
  connect(): void;
  disconnect(): void;
  /** Rejects when the socket drops, or no acknowledgement comes in time. */
  emitWithAck<Name extends ClientEventName>(name: Name, input: EventInput<Name>): Promise<Acknowledgement<Name>>;
  on<Name extends keyof SocketEvents>(name: Name, listener: SocketEvents[Name]): void;
  off<Name extends keyof SocketEvents>(name: Name, listener: SocketEvents[Name]): void;
}

export interface UploadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The wire to the server. Each call is one attempt, and throws a `Refusal` or a `ConnectionError`. */
export interface ServerLink {
  request: <Name extends RouteName>(name: Name, input: Input<Name>, options: HttpOptions) => Promise<Output<Name>>;
  upload: (file: PickedFile, options: UploadOptions & HttpOptions) => Promise<Output<'uploadFile'>>;
  /** Not yet connected. `readToken` is asked at every handshake. */
  createSocket: (readToken: () => Promise<string | undefined>) => AppSocket;
}
