import type { Readable } from 'node:stream';
import type { PaymentState } from '@sesafar/rules';

/** Deadlines follow this clock. Tokens, rate limits and callback timestamps follow real time. */
export interface Clock {
  now: () => Date;
}

/** An `unconfirmed` message was handed over with no word in time, and may well arrive. An `undeliverable` one never will. */
export type Handover = 'accepted' | 'unconfirmed' | 'undeliverable';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<Handover>;
}

export interface SmsSender {
  send: (sms: { to: string; text: string }) => Promise<Handover>;
}

export interface FileStore {
  put: (name: string, bytes: Buffer) => Promise<void>;
  /** Rejects if there is no such file. */
  get: (name: string) => Promise<Readable>;
  /** Removing a file that is not there is no error. */
  remove: (name: string) => Promise<void>;
}

export interface Charge {
  /** The id of our payment attempt. */
  reference: string;
  state: PaymentState;
  /** What is asked for or, once it has succeeded, what was taken. */
  amountIdr: number;
  channel: string | null;
  paymentUrl: string;
}

export interface NewCharge {
  reference: string;
  amountIdr: number;
  description: string;
  expiresAt: Date;
  returnUrl: string;
}

/** A call that rejects has an unknown outcome. Every call is safe to repeat. */
export interface PaymentGateway {
  /** For a reference that it knows, gives that charge as it now stands. */
  createCharge: (charge: NewCharge) => Promise<Charge>;
  readCharge: (reference: string) => Promise<Charge | undefined>;
  /** Ends the charge if it is open, and gives it as it then stands. */
  expireCharge: (reference: string) => Promise<Charge | undefined>;
  refund: (refund: { key: string; reference: string; amountIdr: number }) => Promise<'sent' | 'pending' | 'refused'>;
  /** The charge in a callback, if its signature holds and it is fresh. */
  verifyCallback: (payload: string, headers: Record<string, string>) => Charge | undefined;
}

/** What an entry point hands to the server. */
export interface Outside {
  clock: Clock;
  mail: Mailer;
  sms?: SmsSender;
  gateway: PaymentGateway;
  fileStore: FileStore;
}
