import { and, asc, eq } from 'drizzle-orm';
import type { ManifestOrder, ManifestTraveller, Parsed } from '@sesafar/contract';
import { orders, orderTravellers, type Database, type documents } from '@sesafar/database';
import { documentFaults, type DocumentNeeds } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readPage, type PageWindow } from '../../http/paging';
import type { Services } from '../../services';
import { findOwnDeparture, isOnDeparture } from './departures';

type Papers = Pick<ManifestTraveller, 'passportNo' | 'passportExpiry' | 'documents'>;

function papersOf(held: (typeof documents.$inferSelect)[], needs: DocumentNeeds): Papers {
  // Only a checkout that requires documents asks the pilgrim's leave to pass these on.
  const passport = needs.requiredDocs.length > 0 ? held.find(({ type }) => type === 'passport') : undefined;
  const faults = documentFaults(held, needs);
  return {
    passportNo: passport?.passportNo ?? null,
    passportExpiry: passport?.expiryDate ?? null,
    documents: needs.requiredDocs.map((type) => {
      const verified = held.some((document) => document.type === type && document.state === 'verified');
      return {
        type,
        state: faults.find((fault) => fault.type === type)?.reason ?? (verified ? 'verified' : 'uploaded'),
      };
    }),
  };
}

async function readManifest(db: Database, window: PageWindow): Promise<ManifestOrder[]> {
  const booked = await db.query.orders.findMany({
    ...window,
    with: { seats: { orderBy: asc(orderTravellers.position), with: { traveller: { with: { documents: true } } } } },
  });
  return booked.map((order) => ({
    ...order,
    travellers: order.seats.map(({ traveller }) => ({ ...traveller, ...papersOf(traveller.documents, order) })),
  }));
}

export async function listManifest(
  services: Services,
  partner: Viewer,
  { id, orderId, ...page }: Parsed<'listManifest'>,
): Promise<Answer<'listManifest'>> {
  await findOwnDeparture(services, partner, id);
  const where = and(isOnDeparture(id), orderId ? eq(orders.id, orderId) : undefined);
  return readPage((window) => readManifest(services.db, window), { by: [orders.id], where, oldestFirst: true }, page);
}
