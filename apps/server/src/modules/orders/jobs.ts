import { deadline, type Job } from '../../jobs/job';
import { checkDueAttempts } from './apply-charge';
import { endSuspendedPartnersOrders, expireHolds } from './end-holds';
import { sendDueRefunds } from './settle-refunds';
import { rejectUnanswered, sendReminders } from './system-steps';

// When all are run in turn, what one brings about is there for the next.
export const ordersJobs: Job[] = [
  deadline(expireHolds),
  deadline(rejectUnanswered),
  deadline(endSuspendedPartnersOrders),
  deadline(checkDueAttempts),
  deadline(sendReminders),
  deadline(sendDueRefunds),
];
