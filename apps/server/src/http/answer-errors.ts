import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { detailsOf, invalidField, isRefusal, Refusal } from '@sesafar/contract';
import { REQUEST_ID_HEADER } from './observe-requests';

/** Express and its body parser mark the caller's faults with a status below 500. */
function callersFault(error: unknown): Refusal | undefined {
  if (isRefusal(error)) return error;
  const { status, type } = (error ?? {}) as { status?: number; type?: string };
  if (status === 413) return new Refusal('body_too_large');
  if (status && status < 500)
    return type ? invalidField('body', 'Send a JSON object in UTF-8') : new Refusal('invalid_request');
  return undefined;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const refusal = callersFault(error) ?? new Refusal('server_error');
    response.locals.refusal = refusal.code;
    if (refusal.code === 'server_error')
      log.error(
        { error, requestId: response.get(REQUEST_ID_HEADER), method: request.method, route: request.route?.path },
        'A request failed',
      );
    if (response.headersSent) return void response.destroy();
    const wait = detailsOf(refusal, 'rate_limited');
    if (wait) response.setHeader('Retry-After', wait.retryAfterSeconds);
    response.status(refusal.status).json(refusal);
  };
}
