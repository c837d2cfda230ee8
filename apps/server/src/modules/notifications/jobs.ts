import { deadline, type Job } from '../../jobs/job';
import { emptyOutbox, sendNotices } from './outbox';
import { sendLetter } from './send-message';

const GATHER_MAIL_MS = 200;

export const notificationsJobs: Job[] = [deadline(emptyOutbox, GATHER_MAIL_MS), sendNotices, sendLetter];
