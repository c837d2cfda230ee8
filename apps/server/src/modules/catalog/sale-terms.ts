import { invalidField, type SaleTerms } from '@sesafar/contract';
import { baseRoomOf, dailyCategories } from '@sesafar/rules';
import type { OfferingRow } from './relist';

type Sold = SaleTerms & Pick<OfferingRow, 'category' | 'priceIdr' | 'requiredDocs' | 'facts'>;

/** Refuses terms that do not fit the rest of the offering, and gives those that only repeat it without the repeat. */
export function fitSaleTerms(offering: Sold): Pick<SaleTerms, 'roomUpgrades' | 'laterDocs'> {
  const { category, priceIdr, requiredDocs, daily, depositIdr, laterDocs, roomUpgrades } = offering;
  const base = baseRoomOf(offering);
  if (daily && !dailyCategories.includes(category))
    throw invalidField('daily', 'Only a hotel, transport or a guide is sold by the day');
  if (roomUpgrades.length > 0 && category !== 'package')
    throw invalidField('roomUpgrades', 'Only a package has room upgrades');
  if (roomUpgrades.some(({ room, extraIdr }) => room === base && extraIdr > 0))
    throw invalidField('roomUpgrades', `The price itself is for a ${base} room`);
  // A stay of several nights can take more than one night's price.
  if (depositIdr && !daily && depositIdr >= priceIdr) throw invalidField('depositIdr', 'Must be less than the price');
  return {
    roomUpgrades: roomUpgrades.filter(({ room }) => room !== base),
    laterDocs: laterDocs.filter((type) => !requiredDocs.includes(type)),
  };
}
