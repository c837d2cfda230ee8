import { type ManifestOrder, type ManifestTraveller } from '@sesafar/contract';
import { documentTypes, type Language } from '@sesafar/rules';
import { words, type Words } from '../locales';
import { unpack, type Batch } from './batches';
import { spreadsheet, table, type Column } from './spreadsheet';

type Line = ManifestTraveller & { order: ManifestOrder; first: boolean };

function columnsFor(lines: Line[], { partnerConsole, documents, orders }: Words): Column<Line>[] {
  const say = partnerConsole.manifest;
  const required = documentTypes.filter((type) =>
    lines.some((line) => line.documents.some((document) => document.type === type)),
  );
  const changes: Column<Line> = {
    heading: say.changedTo,
    width: 50,
    cell: ({ changedTo }) => (changedTo ? orders.person(changedTo) : null),
  };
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
    ...(lines.some((line) => line.changedTo) ? [changes] : []),
  ];
}

export function manifestSheet({
  batches,
  language,
}: {
  batches: Batch<ManifestOrder>[];
  language: Language;
}): Promise<Buffer> {
  const lines = unpack(batches).flatMap((order) =>
    order.travellers.map((traveller, index) => ({ ...traveller, order, first: index === 0 })),
  );
  const say = words[language];
  return spreadsheet(table(say.partnerConsole.manifest.title, lines, columnsFor(lines, say)));
}
