import { deadline, type Job } from '../../jobs/job';
import { freshenListings } from './slot-summaries';

export const catalogJobs: Job[] = [deadline(freshenListings)];
