import type { Handlers } from '../http/handler';
import type { Job } from '../jobs/job';

export const handlers: Handlers = {};

export const jobs: Job[] = [];
