import type { Handlers } from '../http/handler';
import type { Job } from '../jobs/job';
import { authJobs } from './auth/jobs';
import { authHandlers } from './auth/routes';
import { catalogHandlers } from './catalog/routes';
import { filesJobs } from './files/jobs';
import { filesHandlers } from './files/routes';
import { healthHandlers } from './health/routes';
import { notificationsJobs } from './notifications/jobs';
import { notificationsHandlers } from './notifications/routes';
import { partnersHandlers } from './partners/routes';
import { peopleHandlers } from './people/routes';

export const handlers: Handlers = {
  ...authHandlers,
  ...catalogHandlers,
  ...filesHandlers,
  ...healthHandlers,
  ...notificationsHandlers,
  ...partnersHandlers,
  ...peopleHandlers,
};

export const jobs: Job[] = [...authJobs, ...filesJobs, ...notificationsJobs];
