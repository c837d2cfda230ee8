import type { Handlers } from '../../http/handler';
import { reportCrash } from './report-crash';

export const crashesHandlers = { reportCrash } satisfies Partial<Handlers>;
