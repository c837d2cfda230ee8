import type { Handlers } from '../http/handler';
import type { Job } from '../jobs/job';
import { authJobs } from './auth/jobs';
import { authHandlers } from './auth/routes';
import { healthHandlers } from './health/routes';
import { notificationsJobs } from './notifications/jobs';
import { notificationsHandlers } from './notifications/routes';
import { peopleHandlers } from './people/routes';

export const handlers: Handlers = {
  ...authHandlers,
  ...healthHandlers,
  ...notificationsHandlers,
  ...peopleHandlers,
};

export const jobs: Job[] = [...authJobs, ...notificationsJobs];
