import type { Handlers } from '../../http/handler';
import { getArrangements, getTravellerVisa, giveMinistryDetails } from './arrangements';

export const departuresHandlers = {
  getArrangements,
  giveMinistryDetails,
  getTravellerVisa,
} satisfies Partial<Handlers>;
