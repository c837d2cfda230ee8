import type { z } from 'zod';
import type { ClientEventName, clientEvents, ParsedEvent } from '@sesafar/contract';
import type { Viewer } from '../http/handler';
import type { Services } from '../services';

/** The user behind a socket, as the database has them at this event. */
export interface Sender extends Viewer {
  join: (room: string) => Promise<void> | void;
}

export type EventHandlers = {
  [Name in ClientEventName]: (
    services: Services,
    sender: Sender,
    input: ParsedEvent<Name>,
  ) => Promise<z.input<(typeof clientEvents)[Name]['output']>>;
};
