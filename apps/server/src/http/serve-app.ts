import { readFileSync } from 'node:fs';
import path from 'node:path';
import accepts from 'accepts';
import express, { type RequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';
import { routes } from '@sesafar/contract';
import type { Settings } from '../settings';
import { pathOf, type Middleware, type Request } from './exchange';

const FILE_NAME = /\.\w+$/;
/** Expo puts a hash of each file's content in the names under these folders. */
const HASHED_FOLDERS = ['_expo', 'assets'];

const originsOf = (url?: string | null): string[] => (url ? [new URL(url).origin] : []);

const policyWith = (playerOrigins: string[], soundOrigins: string[]): RequestHandler =>
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      // React Native for Web writes its styles while it runs.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'"],
      // A file that was just picked, or fetched with a token, has a `blob:` or `data:` address.
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:', ...playerOrigins, ...soundOrigins],
      mediaSrc: ['blob:', ...soundOrigins],
      frameSrc: ['blob:', ...playerOrigins],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });

// Every call to the API comes through here, and the first test spares it the negotiation.
const wantsPage = (request: Request): boolean =>
  /text\//i.test(request.headers.accept ?? '') &&
  accepts(request).types('json', 'html') === 'html' &&
  !pathOf(request).startsWith(routes.getHealth.path);

/** Serves the browser build beside the API. `/orders/:id` is in both, so only a request for a page gets the app. */
export function serveApp(folder: string, { videoPlayerUrl, recitation }: Settings): Middleware {
  const pagePolicy = policyWith(originsOf(videoPlayerUrl), originsOf(recitation.url));
  const page = readFileSync(path.join(folder, 'index.html'), 'utf8');
  const files = serveCompressed(folder, {
    index: false,
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, file) {
        const hashed = HASHED_FOLDERS.some((name) => file.startsWith(path.resolve(folder, name) + path.sep));
        response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });

  const site = express()
    .disable('x-powered-by')
    .disable('etag')
    .get(FILE_NAME, pagePolicy, files)
    .get(
      /^/,
      (request, _response, next) => next(wantsPage(request) ? undefined : 'router'),
      pagePolicy,
      (_request, response) => response.vary('Accept').set('Cache-Control', 'no-cache').send(page),
    ) as Middleware;
  return (request, response, next) =>
    FILE_NAME.test(pathOf(request)) || wantsPage(request) ? site(request, response, next) : next();
}
