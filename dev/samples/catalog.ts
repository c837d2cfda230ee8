import pLimit from 'p-limit';
import type { Account } from '../accounts';
import { sampleOfferings } from './offerings';
import type { SampleSlot } from './offerings/sample-offering';
import type { Seller } from './partners';
import { artPhoto, uploadPicture } from './pictures';
import type { Timeline } from './timeline';
import { cycle, type Listed } from './world';

const OFFERINGS_AT_ONCE = 4;
const PAST_STARTS = [-95, -74, -52, -38];
const PAST_SEASON_DAYS = 7;

/** A slot like the first that is over by now, for the orders that give an offering its record. */
function pastSlot(slots: SampleSlot[], index: number): SampleSlot {
  const { from, to, quota, days } = cycle(slots, 0);
  const start = cycle(PAST_STARTS, index);
  return { from: start, to: start + (days ? PAST_SEASON_DAYS : to - from), quota };
}

export function addOfferings(sellers: Record<Seller, Account>, date: Timeline['date']): Promise<Listed[]> {
  return pLimit(OFFERINGS_AT_ONCE).map(sampleOfferings, async ({ seller: company, art, slots, ...details }, index) => {
    const seller = sellers[company];
    const photos: string[] = [];
    for (const name of art) photos.push(await uploadPicture(seller, artPhoto(name)));
    const planned = [pastSlot(slots, index), ...slots];
    const dated = planned.map(({ from, to, quota, extraIdr }) => ({
      startDate: date(from),
      endDate: date(to),
      quota,
      extraIdr,
    }));
    const { id, slots: saved } = await seller.createOffering({ ...details, photos, slots: dated });
    for (const [place, { days = [] }] of planned.entries())
      for (const own of days)
        await seller.setSeasonDays({ ...own, id: cycle(saved, place).id, from: date(own.from), to: date(own.to) });
    return { ...(await seller.publishOffering({ id })), seller };
  });
}
