import { z } from 'zod';
import type { Role, UserStatus } from '@sesafar/rules';

/** Who may call a route. A `booker` is a pilgrim or a family member; a `partner` is an approved one. Its staff are both. */
export type Access = 'public' | 'user' | 'booker' | 'partner' | 'admin';

/** The kinds of record that an answer can be made from. `seats` is how full a slot is. */
export type Topic =
  | 'account'
  | 'announcements'
  | 'articles'
  | 'auditTrail'
  | 'broadcasts'
  | 'documents'
  | 'emergencyNumbers'
  | 'family'
  | 'faq'
  | 'groups'
  | 'notifications'
  | 'offerings'
  | 'orders'
  | 'partners'
  | 'payments'
  | 'payouts'
  | 'rates'
  | 'refunds'
  | 'reports'
  | 'reviews'
  | 'roster'
  | 'savedArticles'
  | 'savedOfferings'
  | 'seats'
  | 'sessions'
  | 'settings'
  | 'sharedDocuments'
  | 'staff'
  | 'threads'
  | 'tickets'
  | 'travellers'
  | 'trips'
  | 'videos'
  | 'vouchers'
  | 'wallet';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** What its answer is made from. The app fetches it again when one of these changes. */
  reads?: readonly Topic[];
  /** What a call may change. */
  changes?: readonly Topic[];
  /** A suspended account may call it too. */
  whileSuspended?: true;
  /** An app that is older than the server allows may call it too. */
  whileOutdated?: true;
  /** The path's parameters together with the query (GET, DELETE) or the body. */
  input?: z.ZodType<object, object>;
  /** The server sends only these fields. Without an output the answer is 204. */
  output?: z.ZodType;
  /** Answers 201 and takes an `Idempotency-Key`. */
  creates?: true;
  /** A repeat would act again or be refused, so it takes an `Idempotency-Key` too. */
  once?: true;
  status?: 202;
  /** Its answer holds other people's personal details, so the app never saves it on the device. */
  confidential?: true;
  /** A body that is not plain JSON: a multipart `file`, or text whose signature the handler checks. */
  body?: 'file' | 'signed';
}

export type RouteTable = Record<string, Route>;

export function hasAccess(
  access: Access,
  { role, status, staff = false }: { role: Role; status: UserStatus; staff?: boolean },
): boolean {
  if (access === 'public' || access === 'user') return true;
  if (access === 'booker') return role === 'pilgrim' || role === 'family' || staff;
  return role === access && status === 'active';
}

export function sendsQuery(route: Route): boolean {
  return route.method === 'GET' || route.method === 'DELETE';
}

export function takesKey({ creates, once }: Route): boolean {
  return creates ?? once ?? false;
}

export function successStatus(route: Route): number {
  return route.status ?? (route.output ? (route.creates ? 201 : 200) : 204);
}

/** The output of a route that answers with a file. */
export const download = z.custom<Blob>();

/** A file as React Native's FormData takes it. */
export interface DeviceFile {
  uri: string;
  name: string;
  type: string;
}

/** A file as the server received it: in a temporary place, under the sender's name for it. */
export interface ReceivedFile {
  path: string;
  originalname: string;
  size: number;
}

export const upload = z.custom((file) => file !== undefined, 'Attach a file') as z.ZodType<
  ReceivedFile,
  Blob | DeviceFile
>;
