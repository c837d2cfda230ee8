import { DAY_MS } from '@sesafar/rules';
import { untilDelivered } from '../deliveries';
import { startStack } from '../stack';
import { addOfferings } from './catalog';
import { addPartners } from './partners';
import { addPeople } from './people';
import { stories } from './stories';
import { createTimeline } from './timeline';
import type { Listed } from './world';

/** People, partners and offerings date from then, so a story can start on any later day. */
const FOUNDED_DAYS_AGO = 180;

/** Fills an empty database through the routes of a server of its own, whose mail goes nowhere. */
export async function addSamples(databaseUrl: string): Promise<void> {
  const stack = await startStack({ databaseUrl, handIn: { mail: { send: () => Promise.resolve('accepted') } } });
  try {
    const { at, date, play } = createTimeline(stack.clock);
    await stack.clock.setOffset(-FOUNDED_DAYS_AGO * DAY_MS);
    const people = await addPeople(stack);
    const offerings = await addOfferings(await addPartners(stack, people), date);

    const offering = (title: string): Listed => {
      const match = offerings.find((each) => each.title.startsWith(title));
      if (!match) throw new Error(`No sample offering is called "${title}"`);
      return match;
    };
    for (const story of stories) story({ stack, ...people, offerings, offering, at, date });
    await play();
    await untilDelivered(stack.server.services.db);
  } finally {
    await stack.close();
  }
}
