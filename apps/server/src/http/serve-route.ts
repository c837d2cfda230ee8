import { pipeline } from 'node:stream/promises';
import type { Request, RequestHandler, Response } from 'express';
import { download, hasAccess, Refusal, routes, successStatus, type Route, type RouteName } from '@sesafar/contract';
import { handlers } from '../modules';
import { authenticate } from '../modules/auth/authenticate';
import { withOperatorContact } from '../modules/auth/operator-contact';
import { markStale } from '../realtime/rooms';
import { inScratchFolder } from '../scratch-folder';
import type { Services } from '../services';
import type { Caller, Download, Viewer } from './handler';
import { withIdempotencyKey } from './idempotency';
import { readCaller } from './read-caller';
import { hashInput, readInput } from './read-input';

async function admit(services: Services, route: Route, request: Request): Promise<Viewer | undefined> {
  if (route.access === 'public') return undefined;
  const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const viewer = await authenticate(services, token, route);
  if (!hasAccess(route.access, viewer)) throw new Refusal('forbidden');
  return viewer;
}

/** The services for one request, whose transaction also saves its Idempotency-Key. */
async function servicesFor(
  services: Services,
  name: RouteName,
  request: Request,
  viewer: Viewer,
  input: unknown,
): Promise<Services> {
  const key = 'creates' in routes[name] && request.get('Idempotency-Key');
  if (!key) return services;
  return withIdempotencyKey(services, {
    userId: viewer.id,
    route: name,
    key,
    inputHash: await hashInput(request, input),
  });
}

function unlessCallerLeft(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE' && error.code !== 'ERR_STREAM_UNABLE_TO_PIPE') throw error;
}

async function sendDownload(response: Response, { mediaType, body, fileName, immutable }: Download): Promise<void> {
  if (fileName) response.attachment(fileName);
  if (immutable) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
  response.type(mediaType);
  if (Buffer.isBuffer(body)) response.send(body);
  else await pipeline(body, response).catch(unlessCallerLeft);
}

/** Does for one route all that its entry in the contract says, around its handler. */
export function serveRoute(services: Services, name: RouteName): RequestHandler {
  const route: Route = routes[name];
  const handler = handlers[name] as (services: Services, caller: Caller, input: unknown) => unknown;

  async function serve(request: Request, response: Response, viewer?: Viewer, uploadFolder?: string): Promise<unknown> {
    const input = await readInput(route, request, response, uploadFolder);
    const scoped = viewer ? await servicesFor(services, name, request, viewer, input) : services;
    return handler(scoped, { ...readCaller(request), ...viewer }, input);
  }

  return async (request, response) => {
    try {
      const viewer = await admit(services, route, request);
      response.locals.userId = viewer?.id;
      const answer = await (route.body === 'file'
        ? inScratchFolder((folder) => serve(request, response, viewer, folder))
        : serve(request, response, viewer));
      if (viewer && route.changes?.length) markStale(services, [viewer.id], ...route.changes);
      if (route.output === download) await sendDownload(response, answer as Download);
      else response.status(successStatus(route)).json(route.output?.parse(answer));
    } catch (error) {
      throw withOperatorContact(error, services.settings);
    }
  };
}
