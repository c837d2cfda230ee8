import { type ManifestOrder, type ManifestTraveller, type OfficeDetails } from '@sesafar/contract';
import { documentTypes, type Language, type RoomSharing } from '@sesafar/rules';
import { words, type Words } from '../locales';
import { unpack, type Batch } from './batches';
import { spreadsheet, table, type Column } from './spreadsheet';

/** An office pilgrim has no order. */
type Line = Omit<ManifestTraveller, 'id'> & { order?: ManifestOrder; roomType: RoomSharing | null; first: boolean };

function dayColumns({ roster: { headings } }: Words): Column<Line>[] {
  return [
    { heading: headings.startDate, width: 14, cell: ({ order }) => (order?.daily ? { date: order.startDate } : null) },
    { heading: headings.endDate, width: 14, cell: ({ order }) => (order?.daily ? { date: order.endDate } : null) },
    ...(['time', 'place', 'flightNo', 'phone'] as const).map((field): Column<Line> => ({
      heading: headings[field],
      width: field === 'place' ? 40 : 16,
      cell: ({ order }) => order?.meeting?.[field] ?? null,
    })),
  ];
}

function columnsFor(lines: Line[], language: Words): Column<Line>[] {
  const { partnerConsole, documents, orders, roster } = language;
  const say = partnerConsole.manifest;
  const inUse = (columns: Column<Line>[]): Column<Line>[] => columns.filter(({ cell }) => lines.some(cell));
  return [
    { heading: say.number, width: 5, cell: (_, index) => index + 1 },
    { heading: say.name, width: 30, cell: ({ name }) => name },
    { heading: say.gender, width: 14, cell: ({ gender }) => gender && say.genders[gender] },
    { heading: say.birthDate, width: 14, cell: ({ birthDate }) => ({ date: birthDate }) },
    { heading: say.nationality, width: 12, cell: ({ nationality }) => nationality },
    { heading: say.passportNo, width: 18, cell: ({ passportNo }) => passportNo },
    { heading: say.passportExpiry, width: 20, cell: ({ passportExpiry }) => ({ date: passportExpiry }) },
    ...inUse(
      documentTypes.map((type) => ({
        heading: documents.names[type],
        width: 22,
        cell(line) {
          const state = line.documents.find((document) => document.type === type)?.state;
          return state ? say.states[state] : null;
        },
      })),
    ),
    { heading: partnerConsole.order, width: 16, cell: ({ order }) => order?.code ?? roster.office },
    { heading: say.status, width: 24, cell: ({ order }) => statusOf(order) },
    // Once for each order, so that the column adds up.
    { heading: say.quantity, width: 10, cell: ({ order, first }) => (first ? (order?.quantity ?? 1) : null) },
    { heading: say.notes, width: 50, cell: ({ order, first }) => (order && first ? order.notes : null) },
    ...inUse([
      { heading: roster.headings.roomType, width: 12, cell: ({ roomType }) => roomType && roster.roomTypes[roomType] },
      {
        heading: roster.headings.balance,
        width: 18,
        cell: ({ order, first }) => (first && order?.balanceIdr ? { idr: order.balanceIdr } : null),
      },
      { heading: roster.headings.nik, width: 20, cell: ({ nik }) => nik },
      ...dayColumns(language),
      { heading: say.changedTo, width: 50, cell: ({ changedTo }) => (changedTo ? orders.person(changedTo) : null) },
    ]),
  ];

  function statusOf(order: ManifestOrder | undefined): string | null {
    if (!order || order.status === 'draft') return null;
    return order.status === 'paid' && order.balanceIdr > 0 ? roster.depositPaid : orders.headline[order.status];
  }
}

interface ManifestInput {
  batches: Batch<ManifestOrder>[];
  office: Batch<OfficeDetails>;
  language: Language;
}

export function manifestSheet({ batches, office, language }: ManifestInput): Promise<Buffer> {
  const lines: Line[] = [
    ...unpack(batches).flatMap((order) =>
      order.travellers.map((traveller, index) => ({ ...traveller, order, roomType: order.room, first: index === 0 })),
    ),
    ...unpack([office]).map((pilgrim) => ({ ...pilgrim, nationality: 'ID', documents: [], first: true })),
  ];
  const say = words[language];
  return spreadsheet(table(say.partnerConsole.manifest.title, lines, columnsFor(lines, say)));
}
