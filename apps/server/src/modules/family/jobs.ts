import type { Job } from '../../jobs/job';
import { sendInvitation } from './invitations';

export const familyJobs: Job[] = [sendInvitation];
