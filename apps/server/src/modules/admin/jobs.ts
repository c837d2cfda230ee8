import { HOUR_MS, SECOND_MS } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import { rankDocuments } from './document-queue';
import { dropEndedFlags } from './order-views';

export const adminJobs: Job[] = [deadline(rankDocuments, 10 * SECOND_MS), deadline(dropEndedFlags, HOUR_MS)];
