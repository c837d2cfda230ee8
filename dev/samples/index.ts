import { DAY_MS } from '@sesafar/rules';
import { untilDelivered } from '../deliveries';
import { startStack } from '../stack';
import { adminQueues } from './admin-queues';
import { busySlots } from './busy-slots';
import { addOfferings } from './catalog';
import { companionGroup } from './companion-group';
import { content } from './content';
import { documents } from './documents';
import { notifications } from './notifications';
import { orderFiles } from './order-files';
import { partnerConsole } from './partner-console';
import { invitations } from './invitations';
import { addPartners, pendingPartner } from './partners';
import { pastTrips } from './past-trips';
import { addPeople, familyLink } from './people';
import { pilgrimOrders } from './pilgrim-orders';
import { support } from './support';
import { createTimeline } from './timeline';
import { wallet } from './wallet';
import type { Listed, Story } from './world';

/** A feature adds its samples as one more file in this list. The order here does not matter. */
const stories: Story[] = [
  adminQueues,
  busySlots,
  companionGroup,
  content,
  documents,
  familyLink,
  invitations,
  notifications,
  orderFiles,
  partnerConsole,
  pastTrips,
  pendingPartner,
  pilgrimOrders,
  support,
  wallet,
];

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
