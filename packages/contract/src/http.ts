import type { Language } from '@sesafar/rules';
import type { CallOptions, Input, Output, RouteName } from './client';
import { Refusal, refusals, type RefusalBody } from './refusals';
import { download, sendsQuery, type Route } from './route';
import { routes } from './routes';

/** Epoch milliseconds on the server's clock, sent with every answer so that countdowns need not trust the device's. */
export const SERVER_TIME_HEADER = 'X-Server-Time';

/** A random name that a device gives itself, by which the server knows that it has signed in before. */
export const DEVICE_HEADER = 'X-Device-Key';
/** A caller that leaves it out is never refused as too old. */
export const VERSION_HEADER = 'X-App-Version';
/** Holds a signed-in search's `q`, percent-encoded. It may be a name or a phone number, and proxies log addresses. */
export const SEARCH_HEADER = 'X-Search';

export interface HttpOptions extends CallOptions {
  token?: string;
  deviceKey?: string;
  appVersion?: string;
  language?: Language;
  onServerTime?: (epochMs: number) => void;
}

function withQuery(path: string, fields: [string, unknown][]): string {
  const query = fields.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return query ? `${path}?${query}` : path;
}

/** Puts an input into the route's path and query, and gives back what is left for the body or the search header. */
export function placeInput(
  route: Route,
  input: unknown,
): { path: string; body?: Record<string, unknown>; headers?: Record<string, string> } {
  const fields = new Map(Object.entries(input ?? {}).filter(([, value]) => value !== undefined));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  if (route.body === 'file') {
    const { file, ...rest } = Object.fromEntries(fields);
    return { path: withQuery(path, Object.entries(rest)), body: { file } };
  }
  if (!sendsQuery(route)) return { path, body: Object.fromEntries(fields) };
  const search = route.access !== 'public' && fields.has('q') ? encodeURIComponent(String(fields.get('q'))) : undefined;
  if (search) fields.delete('q');
  return { path: withQuery(path, [...fields]), headers: search ? { [SEARCH_HEADER]: search } : undefined };
}

/** The path and query of a call, for a picture or a download that is fetched by its address. */
export function routePath<Name extends RouteName>(name: Name, input: Input<Name>): string {
  return placeInput(routes[name], input).path;
}

export function requestHeaders(options: HttpOptions): Record<string, string> {
  const { token, deviceKey, appVersion, language, idempotencyKey } = options;
  return {
    Accept: 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(deviceKey && { [DEVICE_HEADER]: deviceKey }),
    ...(appVersion && { [VERSION_HEADER]: appVersion }),
    ...(language && { 'Accept-Language': language }),
    ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
  };
}

/** Reads the body of a failed answer. A proxy's error page, or a code from a newer server, counts as `server_error`. */
export function toRefusal(body: unknown): Refusal {
  const { code, details, message } = (body ?? {}) as Partial<RefusalBody>;
  return new Refusal(code && code in refusals ? code : 'server_error', details, message);
}

function encode(route: Route, body: Record<string, unknown> | undefined): FormData | string | undefined {
  if (route.body !== 'file') return body && JSON.stringify(body);
  const form = new FormData();
  form.append('file', body?.file as Blob);
  return form;
}

export async function sendOverHttp<Name extends RouteName>(
  baseUrl: string,
  name: Name,
  input: Input<Name>,
  options: HttpOptions = {},
): Promise<Output<Name>> {
  const route: Route = routes[name];
  const { path, body: fields, headers: searchHeader } = placeInput(route, input);
  const body = encode(route, fields);
  const headers = {
    ...requestHeaders(options),
    ...searchHeader,
    ...(typeof body === 'string' && { 'Content-Type': 'application/json' }),
  };
  const response = await fetch(baseUrl + path, { method: route.method, headers, body, signal: options.signal });
  const serverTime = response.headers.get(SERVER_TIME_HEADER);
  // A file may come from a cache, with the time at which it was first sent.
  if (serverTime && route.output !== download) options.onServerTime?.(Number(serverTime));
  if (!response.ok) throw toRefusal(await response.json().catch(() => undefined));
  if (!route.output) return undefined as Output<Name>;
  return (await (route.output === download ? response.blob() : response.json())) as Output<Name>;
}
