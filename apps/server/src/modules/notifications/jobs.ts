import type { Job } from '../../jobs/job';
import { sendNotice } from './notify';

export const notificationsJobs: Job[] = [sendNotice];
