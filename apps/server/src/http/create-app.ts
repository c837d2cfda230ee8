import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { Refusal, SERVER_TIME_HEADER } from '@sesafar/contract';
import type { Services } from '../services';
import { answerErrors } from './answer-errors';
import { serveAppLinks } from './app-links';
import { observeRequests, REQUEST_ID_HEADER, type Answered } from './observe-requests';
import { serveApi } from './serve-api';
import { serveApp } from './serve-app';

const PREFLIGHT_CACHE_SECONDS = 7200;

export function createApp(services: Services, count?: (answered: Answered) => void): Express {
  const app = express();
  app.set('trust proxy', services.settings.trustedProxies);
  app.set('etag', false);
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
  if (services.settings.webDir) app.use(serveApp(services.settings.webDir, services.settings.videoPlayerUrl));
  app.use(serveApi(services));

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(answerErrors(services.log));
  return app;
}
