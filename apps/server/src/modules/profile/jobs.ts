import type { Job } from '../../jobs/job';
import { sendContactWarning } from './change-contact';

export const profileJobs: Job[] = [sendContactWarning];
