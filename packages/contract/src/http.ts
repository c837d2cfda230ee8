import type { Language } from '@sesafar/rules';
import type { CallOptions, Input, Output, RouteName } from './client';
import { Refusal, refusals, type RefusalBody } from './refusals';
import { download, sendsQuery, type Route } from './route';
import { routes } from './routes';

/** Epoch milliseconds on the server's clock, sent with every answer so that countdowns need not trust the device's. */
export const SERVER_TIME_HEADER = 'X-Server-Time';

export interface HttpOptions extends CallOptions {
  token?: string;
  language?: Language;
  onServerTime?: (epochMs: number) => void;
}

/** Puts an input into the route's path and query, and gives back what is left for the body. */
function place(route: Route, input: unknown): { path: string; body?: Record<string, unknown> } {
  const fields = new Map(Object.entries(input ?? {}).filter(([, value]) => value !== undefined));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  if (!sendsQuery(route)) return { path, body: Object.fromEntries(fields) };
  const query = [...fields].map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return { path: query ? `${path}?${query}` : path };
}

/** The path and query of a call, for a picture or a download that is fetched by its address. */
export function routePath<Name extends RouteName>(name: Name, input: Input<Name>): string {
  return place(routes[name], input).path;
}

export function requestHeaders({ token, language, idempotencyKey }: HttpOptions): Record<string, string> {
  return {
    Accept: 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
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
  const { path, body: fields } = place(route, input);
  const body = encode(route, fields);
  const headers = {
    ...requestHeaders(options),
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
