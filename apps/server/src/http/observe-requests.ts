import { randomUUID } from 'node:crypto';
import { routes } from '@sesafar/contract';
import type { Services } from '../services';
import { headerOf, type Middleware } from './exchange';

export const REQUEST_ID_HEADER = 'X-Request-Id';

const PROXY_REQUEST_ID = /^[\w-]{8,64}$/;
/** As nginx logs a caller who left before the answer. */
const CALLER_LEFT = 499;
/** The browser app's files, preflights and addresses that do not exist. */
const NO_ROUTE = 'other';
const routine = new Set<string>([routes.getHealth.path, routes.getLiveness.path, NO_ROUTE]);

export interface Answered {
  method: string;
  /** The pattern and not the address, whose query may hold a name or a phone number. */
  route: string;
  status: number;
  ms: number;
}

/** Gives each request an id, and logs one line for it. Nothing that the caller wrote is in that line. */
export function observeRequests({ log, settings }: Services, count?: (answered: Answered) => void): Middleware {
  return (request, response, next) => {
    const startedAt = performance.now();
    const fromProxy = settings.trustedProxies > 0 && headerOf(request, REQUEST_ID_HEADER);
    const requestId = fromProxy && PROXY_REQUEST_ID.test(fromProxy) ? fromProxy : randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);

    response.once('close', () => {
      const answered: Answered = {
        method: request.method ?? '',
        route: typeof request.route?.path === 'string' ? request.route.path : NO_ROUTE,
        status: response.writableEnded ? response.statusCode : CALLER_LEFT,
        ms: Math.round((performance.now() - startedAt) * 10) / 10,
      };
      const { userId, refusal } = request;
      count?.(answered);
      log[routine.has(answered.route) ? 'debug' : 'info']({ requestId, ...answered, userId, refusal }, 'Request');
    });
    next();
  };
}
