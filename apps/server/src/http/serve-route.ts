import { pipeline } from 'node:stream/promises';
import { create as attachmentNamed } from 'content-disposition';
import { z } from 'zod';
import {
  download,
  hasAccess,
  Refusal,
  routes,
  successStatus,
  takesKey,
  VERSION_HEADER,
  type Route,
  type RouteName,
} from '@sesafar/contract';
import { refuseIfOutdated } from '../app-version';
import { handlers } from '../modules';
import { authenticate } from '../modules/auth/authenticate';
import { withOperatorContact } from '../modules/auth/operator-contact';
import { actingForCompany } from '../modules/staff/company-acts';
import { markStale } from '../realtime/rooms';
import { inScratchFolder } from '../scratch-folder';
import type { Services } from '../services';
import { headerOf, JsonText, sendJson, type Middleware, type Request, type Response } from './exchange';
import type { Caller, Download, Viewer } from './handler';
import { withIdempotencyKey } from './idempotency';
import { readCaller } from './read-caller';
import { hashInput, readInput } from './read-input';

async function admit(services: Services, route: Route, request: Request): Promise<Viewer | undefined> {
  if (route.access === 'public') return undefined;
  const token = /^Bearer +(\S+)$/i.exec(headerOf(request, 'Authorization') ?? '')?.[1];
  const viewer = await authenticate(services, token, route);
  if (!hasAccess(route.access, viewer)) throw new Refusal('forbidden');
  return viewer;
}

/** The services for one request, whose transaction also saves its Idempotency-Key, and who acted for a company. */
async function servicesFor(
  services: Services,
  name: RouteName,
  request: Request,
  viewer: Viewer,
  input: unknown,
): Promise<Services> {
  const route: Route = routes[name];
  const key = takesKey(route) && headerOf(request, 'Idempotency-Key');
  const keyed = key
    ? withIdempotencyKey(services, { userId: viewer.id, route: name, key, inputHash: await hashInput(request, input) })
    : services;
  const forCompany = route.method !== 'GET' && route.path.startsWith('/partner/') && hasAccess('partner', viewer);
  return forCompany ? actingForCompany(keyed, viewer, name, input) : keyed;
}

function unlessCallerLeft(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE' && error.code !== 'ERR_STREAM_UNABLE_TO_PIPE') throw error;
}

async function sendDownload(response: Response, { mediaType, body, fileName, immutable }: Download): Promise<void> {
  if (fileName) response.setHeader('Content-Disposition', attachmentNamed(fileName));
  if (immutable) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
  response.setHeader('Content-Type', /^text\/|\/json$/.test(mediaType) ? `${mediaType}; charset=utf-8` : mediaType);
  if (Buffer.isBuffer(body)) response.end(body);
  else await pipeline(body, response).catch(unlessCallerLeft);
}

/** Does for one route all that its entry in the contract says, around its handler. */
export function serveRoute(services: Services, name: RouteName): Middleware {
  const route: Route = routes[name];
  const handler = handlers[name] as (services: Services, caller: Caller, input: unknown) => unknown;

  // On first use, since compiling every route's schemas would slow the start.
  let compiled: Route | undefined;
  const compile = (): Route =>
    (compiled ??= {
      ...route,
      input: route.input && z.compile(route.input),
      output: route.output && z.compile(route.output),
    });

  async function serve(request: Request, response: Response, viewer?: Viewer, uploadFolder?: string): Promise<unknown> {
    const input = await readInput(compile(), request, response, uploadFolder);
    const scoped = viewer ? await servicesFor(services, name, request, viewer, input) : services;
    return handler(scoped, Object.assign(readCaller(request, services.settings.trustedProxies), viewer), input);
  }

  return async (request, response) => {
    try {
      const viewer = await admit(services, route, request);
      request.userId = viewer?.id;
      // After the token, so that an old app still hears that its session has ended.
      if (!route.whileOutdated) refuseIfOutdated(services.settings.updates, headerOf(request, VERSION_HEADER));
      const answer = await (route.body === 'file'
        ? inScratchFolder((folder) => serve(request, response, viewer, folder))
        : serve(request, response, viewer));
      if (viewer && route.changes?.length) markStale(services, [viewer.id], ...route.changes);

      if (route.output === download) await sendDownload(response, answer as Download);
      else
        sendJson(response, successStatus(route), answer instanceof JsonText ? answer : compile().output?.parse(answer));
    } catch (error) {
      throw withOperatorContact(error, services.settings);
    }
  };
}
