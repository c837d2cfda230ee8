import type { LostCardDetails } from '@sesafar/contract';
import { fileNameOf, HOUR_MS, lostPlea, PDF } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';

const PRINTS: RateLimit = { name: 'lost_cards', times: 200, perMs: HOUR_MS };

/** Nothing of the card is stored: its medical notes live on the user's device. */
export async function printLostCard(
  { db, workshop }: Services,
  { id, language }: Viewer,
  card: LostCardDetails,
): Promise<Download> {
  await countUse(db, PRINTS, id);
  const body = await workshop.print('lostCardPdf', { card, language });
  return { mediaType: PDF, fileName: fileNameOf(`${lostPlea.title[language]} ${card.name}`, PDF), body };
}
