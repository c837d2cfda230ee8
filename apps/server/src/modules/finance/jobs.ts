import { deadline, type Job } from '../../jobs/job';
import { keepBooks } from './keep-books';

export const financeJobs: Job[] = [deadline(keepBooks)];
