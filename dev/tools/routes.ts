import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { z } from 'zod';
import { MINUTE_MS } from '@sesafar/rules';
import { testLogins } from '../logins';
import type { DevClock } from './clock';
import type { Inbox } from './inbox';
import { frontPage } from './pages/front-page';
import { pageAssets } from './pages/layout';

const TEN_YEARS_MINUTES = 5_260_000;

const inboxQuery = z.object({ to: z.string().optional() });
const clockMove = z.object({ advanceMinutes: z.coerce.number().min(0).max(TEN_YEARS_MINUTES) });

interface ToolParts {
  inbox: Inbox;
  clock: DevClock;
  runDeadlines: () => Promise<void>;
  appUrl?: string;
}

const FOR_A_PHONE = /^\/(assets|legal|logins|pay|player|recitation)(\/|$)/;

/** Whoever reads the inbox can sign in as anyone, so the network gets only what a phone needs. */
export const thisMachineOnly: RequestHandler = ({ path, socket }, response, next) => {
  if (socket.remoteAddress === socket.localAddress || FOR_A_PHONE.test(path)) next();
  else response.status(403).json({ code: 'forbidden', message: 'Open this on the machine that runs Sesafar' });
};

export function toolRoutes({ inbox, clock, runDeadlines, appUrl }: ToolParts): Router {
  const router = Router();
  router.use('/assets', pageAssets);
  router.get('/', (_request, response) => response.send(frontPage(clock.now(), inbox.list(), appUrl)));
  router.get('/logins', (_request, response) => response.json(Object.values(testLogins)));
  router.get('/inbox', ({ query }, response) => response.json(inbox.list(inboxQuery.parse(query).to)));
  router.post('/clock', async (request, response) => {
    await clock.advance(clockMove.parse(request.body).advanceMinutes * MINUTE_MS);
    await runDeadlines();
    if (request.is('urlencoded')) response.redirect(303, '/');
    else response.json({ now: clock.now() });
  });
  return router;
}

export const answerBadInput: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError)
    response.status(400).json({ code: 'invalid_request', message: z.prettifyError(error) });
  else next(error);
};
