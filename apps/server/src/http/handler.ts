import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Parsed, RouteName, routes } from '@sesafar/contract';
import type { Language, Role, UserStatus } from '@sesafar/rules';
import type { Services } from '../services';
import type { JsonText } from './exchange';

/** Whoever calls a public route. Their token, if they send one, is not read. */
export interface Caller {
  /** For IPv6, the /64 that it lies in. */
  address: string;
  /** Both as the caller gives them. */
  device: { key?: string; userAgent?: string };
  language: Language;
}

/** The signed-in user, as the database has them at this request. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: Role;
  status: UserStatus;
  name: string;
  email: string | null;
  phone: string | null;
  language: Language;
  walletEnabled: boolean;
  /** The company that they own or work for. */
  partnerId: string | null;
  /** They work for it and do not own it. */
  staff: boolean;
  /** Of staff: the company's orders that are theirs, or that they paid, follow or travel on. They cannot act for it on these. */
  ownOrderIds?: string[];
}

export interface Download {
  mediaType: string;
  body: Buffer | Readable;
  /** With a name, a browser saves the file. Without one it shows it. */
  fileName?: string;
  /** It never changes and anyone may see it, so any cache may keep it. */
  immutable?: boolean;
}

type Routes = typeof routes;

/** What a handler gives back. The route's output schema then drops any field that it does not list. */
export type Answer<Name extends RouteName> = Routes[Name] extends { output: infer Schema }
  ? z.input<Schema> extends Blob
    ? Download
    : z.input<Schema>
  : unknown;

export type Handler<Name extends RouteName> = (
  services: Services,
  caller: Routes[Name]['access'] extends 'public' ? Caller : Caller & Viewer,
  input: Parsed<Name>,
) => Promise<Answer<Name> | JsonText> | Answer<Name>;

export type Handlers = { [Name in RouteName]: Handler<Name> };
