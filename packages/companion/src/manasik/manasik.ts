import { prayerGuides } from '../duas/prayer-guides';
import { duaCollections, type DuaTopic } from '../duas/topics';
import { ihramSteps } from './ihram-steps';
import { laterSteps } from './later-steps';
import { makkahSteps } from './makkah-steps';
import type { Step } from './step';

export { readDua } from '../duas/duas';
export { prohibitions } from './prohibitions';

/** As the Shafi'i school teaches it, which is usual in Indonesia. */
export const steps: Step[] = [...ihramSteps, ...makkahSteps, ...laterSteps];

export const duaTopics: DuaTopic[] = [...duaCollections, ...prayerGuides];
