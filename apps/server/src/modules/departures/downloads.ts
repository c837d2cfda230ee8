import { Refusal, type Parsed } from '@sesafar/contract';
import { fileNameOf, PDF, ZIP } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { countUse } from '../../rate-limit';
import type { Services } from '../../services';
import { pack } from '../../sheets/batches';
import { SPREADSHEETS } from '../partner-console/company';
import { archiveCopies } from './copies-archive';
import { findDeparture, hotelsOn } from './departure';
import { printCards } from './print-cards';
import { readRoster } from './read-roster';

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
