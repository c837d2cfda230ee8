import { and, asc, eq, isNull } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { orders, rosterEntries } from '@sesafar/database';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { countUse } from '../../rate-limit';
import type { Services } from '../../services';
import { pack } from '../../sheets/batches';
import { SPREADSHEETS } from './company';
import { findOwnDeparture, isOnDeparture } from './departures';
import { listManifest } from './manifest';

const MAX_MANIFEST_ORDERS = 5000;

export async function getManifest(
  services: Services,
  partner: Viewer,
  { id }: Parsed<'getManifest'>,
): Promise<Download> {
  const { db, workshop } = services;
  const { language } = partner;
  const { title, startDate } = await findOwnDeparture(services, partner, id);
  await countUse(db, SPREADSHEETS, partner.id);
  if ((await db.$count(orders, isOnDeparture(id))) > MAX_MANIFEST_ORDERS)
    throw new Refusal('too_many_rows', { limit: MAX_MANIFEST_ORDERS });

  const name = `${words[language].partnerConsole.manifest.title} ${title} ${startDate}`;
  return workshop.tabulate('manifestSheet', name, async () => {
    const batches = [];
    let cursor: string | undefined;
    do {
      const page = await listManifest(services, partner, { id, cursor, limit: MAX_PAGE_SIZE });
      batches.push(pack(page.items));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    const { slotId, orderId, erasedAt } = rosterEntries;
    const office = await db
      .select()
      .from(rosterEntries)
      .where(and(eq(slotId, id), isNull(orderId), isNull(erasedAt)))
      .orderBy(asc(rosterEntries.id));
    return { batches, office: pack(office), language };
  });
}
