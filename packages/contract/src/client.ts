import type { z } from 'zod';
import { routes } from './routes';

type Routes = typeof routes;
export type RouteName = keyof Routes;

/** What a caller sends. */
export type Input<Name extends RouteName> = Routes[Name] extends { input: infer Schema } ? z.input<Schema> : undefined;
/** What a caller gets. */
export type Output<Name extends RouteName> = Routes[Name] extends { output: infer Schema }
  ? z.output<Schema>
  : undefined;
/** The input once the server has checked and tidied it. */
export type Parsed<Name extends RouteName> = Routes[Name] extends { input: infer Schema }
  ? z.output<Schema>
  : undefined;

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export type Send = <Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options?: CallOptions,
) => Promise<Output<Name>>;

type Call<Name extends RouteName> = object extends (Input<Name> extends undefined ? object : Input<Name>)
  ? (input?: Input<Name>, options?: CallOptions) => Promise<Output<Name>>
  : (input: Input<Name>, options?: CallOptions) => Promise<Output<Name>>;

export type ApiClient = { [Name in RouteName]: Call<Name> };

export const routeNames = Object.keys(routes) as RouteName[];

/** One typed function for each route. */
export function createClient(send: Send): ApiClient {
  const calls = routeNames.map((name) => [name, (input: never, options?: CallOptions) => send(name, input, options)]);
  return Object.fromEntries(calls) as ApiClient;
}
