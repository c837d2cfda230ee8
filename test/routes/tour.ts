import type { Session } from '@sesafar/contract';

/** What run.ts hands to Jest, as JSON in the file that `TOUR_FILE` names. */
export interface Tour {
  apiUrl: string;
  visits: { name: string; link: string; sessions: Record<string, Session | undefined> }[];
}
