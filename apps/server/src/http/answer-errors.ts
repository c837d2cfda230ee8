import type { Logger } from 'pino';
import { detailsOf, invalidField, isRefusal, Refusal } from '@sesafar/contract';
import { sendJson, type Request, type Response } from './exchange';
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

export function answerErrors(log: Logger): (error: unknown, request: Request, response: Response) => void {
  return (error, request, response) => {
    const refusal = callersFault(error) ?? new Refusal('server_error');
    request.refusal = refusal.code;
    if (refusal.code === 'server_error')
      log.error(
        { error, requestId: response.getHeader(REQUEST_ID_HEADER), method: request.method, route: request.route?.path },
        'A request failed',
      );
    if (response.headersSent) return void response.destroy();
    const wait = detailsOf(refusal, 'rate_limited');
    if (wait) response.setHeader('Retry-After', wait.retryAfterSeconds);
    sendJson(response, refusal.status, refusal);
  };
}
