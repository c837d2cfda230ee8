import { deadline, type Job } from '../../jobs/job';
import { joinListingCounts } from './listing-counts';
import { freshenListings } from './slot-summaries';

export const catalogJobs: Job[] = [deadline(freshenListings), deadline(joinListingCounts)];
