import type { Job } from '../../jobs/job';
import { sendNotice } from './notify';
import { sendLetter } from './send-message';

export const notificationsJobs: Job[] = [sendNotice, sendLetter];
