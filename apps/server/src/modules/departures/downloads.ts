import { lostCardDetails, Refusal, type Parsed } from '@sesafar/contract';
import { fileNameOf, PDF, planOf, ZIP } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { countUse } from '../../rate-limit';
import type { Services } from '../../services';
import { pack } from '../../sheets/batches';
import { readSlotLeader } from '../groups/order-groups';
import { companyNameOf, SPREADSHEETS } from '../partner-console/company';
import { archiveCopies } from './copies-archive';
import { factsOf, findDeparture, hotelsOn, type Departure } from './departure';
import { readRoster, type Person } from './read-roster';

async function printCards(
  { db, workshop }: Services,
  partner: Viewer,
  departure: Departure,
  people: Person[],
): Promise<Buffer> {
  const leader = await readSlotLeader(db, departure.slot.id);
  const organiser = await companyNameOf(db, partner);
  const { offering, slot } = departure;
  const { stays } = planOf(
    { ...offering, ...slot, orderedOn: slot.startDate },
    { ...offering, facts: factsOf(departure) },
  );
  const hotels = hotelsOn(departure);
  const common = {
    ...lostCardDetails.omit({ name: true }).parse({}),
    organiser,
    leaderName: leader?.name ?? '',
    leaderPhone: leader?.phone ?? '',
  };
  const cards = people.map(({ name, rooms }) => ({
    ...common,
    name,
    stays: stays.map((stay, index) => ({ ...stay, room: rooms[hotels[index]?.key ?? ''] })).filter((stay) => stay.name),
  }));
  return workshop.print('lostCardsPdf', { cards, language: partner.language, title: departure.offering.title });
}

export async function getRosterDownload(
  services: Services,
  partner: Viewer,
  { id, kind }: Parsed<'getRosterDownload'>,
): Promise<Download> {
  const { db, workshop } = services;
  const { language } = partner;
  const departure = await findDeparture(db, partner, id);
  await countUse(db, SPREADSHEETS, partner.id);
  const { startDate } = departure.slot;
  const title = `${words[language].roster.downloads[kind]} ${departure.offering.title} ${startDate}`;
  if (kind === 'copies')
    return { mediaType: ZIP, fileName: fileNameOf(title, ZIP), body: await archiveCopies(services, partner, id) };

  const [people, hotels] = [await readRoster(db, departure), hotelsOn(departure)];
  if (people.length === 0 || (kind === 'rooming' && hotels.length === 0)) throw new Refusal('not_found');
  if (kind === 'cards')
    return {
      mediaType: PDF,
      fileName: fileNameOf(title, PDF),
      body: await printCards(services, partner, departure, people),
    };
  return workshop.tabulate(`${kind}Sheet`, title, () =>
    Promise.resolve({ people: pack(people), hotels, startDate, language }),
  );
}
