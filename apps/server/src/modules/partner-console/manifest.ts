import { and, asc, eq, sql } from 'drizzle-orm';
import type { ManifestOrder, ManifestTraveller, Parsed } from '@sesafar/contract';
import { orderEvents, orders, orderTravellers, type Database, type documents } from '@sesafar/database';
import {
  documentFaults,
  identityOf,
  stillGoing,
  unacceptedIdentity,
  type DocumentNeeds,
  type RoomSharing,
} from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readPage, type PageWindow } from '../../http/paging';
import type { Services } from '../../services';
import { findOwnDeparture, isOnDeparture } from './departures';

type Papers = Pick<ManifestTraveller, 'passportNo' | 'passportExpiry' | 'documents'>;

function papersOf(held: (typeof documents.$inferSelect)[], needs: DocumentNeeds, shared: boolean): Papers {
  const passport = shared ? held.find(({ type }) => type === 'passport') : undefined;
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

export interface BookedTraveller extends ManifestTraveller {
  /** Their id on the order and on its roster. */
  bookedId: string;
  /** The account that keeps them. */
  userId: string;
  held: (typeof documents.$inferSelect)[];
}

export interface BookedOrder extends ManifestOrder {
  userId: string;
  termsId: string;
  pilgrim: { phone: string | null };
  travellers: BookedTraveller[];
}

export async function readManifest(db: Database, window: PageWindow): Promise<BookedOrder[]> {
  const booked = await db.query.orders.findMany({
    ...window,
    extras: {
      standardRoom:
        sql<RoomSharing | null>`(select facts ->> 'roomSharing' from offering_terms where id = terms_id)`.as(
          'standard_room',
        ),
    },
    with: {
      pilgrim: { columns: { phone: true } },
      travellers: {
        orderBy: asc(orderTravellers.position),
        extras: ({ id }) => ({
          nik: sql<string | null>`(select nik from roster_entries entry where entry.id = ${id})`.as('nik'),
        }),
        with: { person: { with: { documents: true } } },
      },
      events: { columns: { kind: true }, where: eq(orderEvents.kind, 'share_details') },
    },
  });
  return booked.map((order) => ({
    ...order,
    room: order.room ?? order.standardRoom,
    travellers: stillGoing(order).map((traveller) => ({
      ...traveller.person,
      bookedId: traveller.id,
      nik: traveller.nik,
      held: traveller.person.documents,
      ...identityOf(traveller),
      ...papersOf(
        traveller.person.documents,
        { ...order, requiredDocs: [...order.requiredDocs, ...order.laterDocs] },
        order.events.length > 0,
      ),
      changedTo: unacceptedIdentity(traveller),
    })),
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
