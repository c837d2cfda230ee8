import { and, asc, eq, gt, type SQL } from 'drizzle-orm';
import { Refusal, type ManifestOrder, type ManifestTraveller, type Parsed } from '@sesafar/contract';
import { orders, orderTravellers, type Database, type documents } from '@sesafar/database';
import { documentFaults, documentTypes, type DocumentNeeds } from '@sesafar/rules';
import type { Answer, Download, Viewer } from '../../http/handler';
import { readIdCursor, toPage } from '../../http/paging';
import { words, type Words } from '../../locales';
import { spend } from '../../rate-limit';
import type { Services } from '../../services';
import { spreadsheet, table, type Column } from '../../spreadsheet';
import { SPREADSHEETS } from './company';
import { findOwnDeparture, isOnDeparture } from './departures';

type Papers = Pick<ManifestTraveller, 'passportNo' | 'passportExpiry' | 'documents'>;
type Line = ManifestTraveller & { order: ManifestOrder; first: boolean };

const MAX_MANIFEST_ORDERS = 5000;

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

async function readManifest(db: Database, where: SQL | undefined, limit: number): Promise<ManifestOrder[]> {
  const booked = await db.query.orders.findMany({
    where,
    orderBy: asc(orders.id),
    limit,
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
  { id, orderId, cursor, limit }: Parsed<'listManifest'>,
): Promise<Answer<'listManifest'>> {
  await findOwnDeparture(services, partner, id);
  const after = readIdCursor(cursor);
  const where = and(
    isOnDeparture(id),
    orderId ? eq(orders.id, orderId) : undefined,
    after ? gt(orders.id, after) : undefined,
  );
  return toPage(await readManifest(services.db, where, limit + 1), limit, (order) => order.id);
}

function columnsFor(lines: Line[], { partnerConsole, documents, orders }: Words): Column<Line>[] {
  const say = partnerConsole.manifest;
  const required = documentTypes.filter((type) =>
    lines.some((line) => line.documents.some((document) => document.type === type)),
  );
  return [
    { heading: say.number, width: 5, cell: (_, index) => index + 1 },
    { heading: say.name, width: 30, cell: ({ name }) => name },
    { heading: say.gender, width: 14, cell: ({ gender }) => gender && say.genders[gender] },
    { heading: say.birthDate, width: 14, cell: ({ birthDate }) => ({ date: birthDate }) },
    { heading: say.nationality, width: 12, cell: ({ nationality }) => nationality },
    { heading: say.passportNo, width: 18, cell: ({ passportNo }) => passportNo },
    { heading: say.passportExpiry, width: 20, cell: ({ passportExpiry }) => ({ date: passportExpiry }) },
    ...required.map((type): Column<Line> => ({
      heading: documents.names[type],
      width: 22,
      cell(line) {
        const state = line.documents.find((document) => document.type === type)?.state;
        return state ? say.states[state] : null;
      },
    })),
    { heading: partnerConsole.order, width: 16, cell: ({ order }) => order.code },
    {
      heading: say.status,
      width: 24,
      cell: ({ order: { status } }) => (status === 'draft' ? null : orders.headline[status]),
    },
    // Once for each order, so that the column adds up.
    { heading: say.quantity, width: 10, cell: ({ order, first }) => (first ? order.quantity : null) },
    { heading: say.notes, width: 50, cell: ({ order, first }) => (first ? order.notes : null) },
  ];
}

export async function getManifest(
  services: Services,
  partner: Viewer,
  { id }: Parsed<'getManifest'>,
): Promise<Download> {
  const { title, startDate } = await findOwnDeparture(services, partner, id);
  await spend(services.db, SPREADSHEETS, partner.id);
  const booked = await readManifest(services.db, isOnDeparture(id), MAX_MANIFEST_ORDERS + 1);
  if (booked.length > MAX_MANIFEST_ORDERS) throw new Refusal('too_many_rows', { limit: MAX_MANIFEST_ORDERS });

  const lines = booked.flatMap((order) =>
    order.travellers.map((traveller, index) => ({ ...traveller, order, first: index === 0 })),
  );
  const say = words[partner.language];
  const name = say.partnerConsole.manifest.title;
  return spreadsheet(`${name} ${title} ${startDate}`, table(name, lines, columnsFor(lines, say)));
}
