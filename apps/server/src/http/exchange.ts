import type { IncomingMessage, ServerResponse } from 'node:http';
import { parse, type ParsedUrlQuery } from 'node:querystring';
import type { ReceivedFile, RefusalCode } from '@sesafar/contract';

/** Node's own request, with what the router and the body parsers add to it. */
export interface Request extends IncomingMessage {
  params?: object;
  route?: { path: unknown };
  body?: object;
  file?: ReceivedFile;
  /** These two are for the log. */
  userId?: string;
  refusal?: RefusalCode;
}

export type Response = ServerResponse;
export type Middleware = (request: Request, response: Response, next: (error?: unknown) => void) => unknown;

export function headerOf({ headers }: Request, name: string): string | undefined {
  return headers[name.toLowerCase()]?.toString();
}

export const pathOf = ({ url = '' }: Request): string => url.replace(/\?.*/, '');
export const queryOf = ({ url = '' }: Request): ParsedUrlQuery => parse(url.replace(/^[^?]*\??/, ''));

/** An answer that PostgreSQL has already written. No schema sees it, so a test must hold it to its route's. */
export class JsonText {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

export function sendJson(response: Response, status: number, body: unknown): void {
  response.statusCode = status;
  if (body !== undefined) response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(body instanceof JsonText ? body.text : JSON.stringify(body));
}
