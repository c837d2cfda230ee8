import type { RequestListener } from 'node:http';
import cors from 'cors';
import { Router } from 'express';
import helmet from 'helmet';
import { Refusal, SERVER_TIME_HEADER } from '@sesafar/contract';
import type { Services } from '../services';
import { answerErrors } from './answer-errors';
import { serveAppLinks } from './app-links';
import type { Middleware } from './exchange';
import { observeRequests, REQUEST_ID_HEADER, type Answered } from './observe-requests';
import { serveApi } from './serve-api';
import { serveApp } from './serve-app';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** A router, and not an Express application: that changes the prototype of each request and response, which halves the speed. */
export function createApp(services: Services, count?: (answered: Answered) => void): RequestListener {
  const app = Router();
  app.use(observeRequests(services, count));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Any origin may call: rights come from the bearer token alone, and a browser never adds that by itself.
  app.use(
    cors({
      exposedHeaders: [SERVER_TIME_HEADER, REQUEST_ID_HEADER, 'Content-Disposition', 'Retry-After'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    }),
  );
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, services.clock.now().getTime());
    response.setHeader('Cache-Control', 'no-store');
    // A proxy that is never idle would otherwise keep its connection, and the server, open.
    if (services.phase() === 'stopping') response.setHeader('Connection', 'close');
    next();
  });
  app.use(serveAppLinks(services.settings));
  if (services.settings.webDir) app.use(serveApp(services.settings.webDir, services.settings));
  serveApi(app, services);

  // Its types ask for Express's own request, of which a router uses nothing.
  const route = app as unknown as Middleware;
  const answerError = answerErrors(services.log);
  return (request, response) =>
    route(request, response, (error) => answerError(error ?? new Refusal('not_found'), request, response));
}
