import type { Offering, Slot } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { formatDate, formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { describeFlag } from './offering-facts';

interface Check {
  name: 'licence' | 'flight' | 'price' | 'hotel' | 'visa';
  /** Everything that the check asks for is there. */
  sure: boolean;
  detail: string;
}

/** The ministry's "5 Pasti" for a package, from nothing but what is on record. */
export function fiveChecks({ partner, facts, priceIdr, inclusions, slots }: Offering, slot: Slot | undefined): Check[] {
  const t = i18n.getFixedT(null, 'trust');
  const notStated = i18n.t('notStated', { ns: 'facts' });
  const checkedAt = partner.verified ? partner.verifiedAt : null;
  const count = slots.filter(({ onSale }) => onSale).length;
  const unchosen = count > 0 ? i18n.t('dates.count', { ns: 'offering', count }) : t('fiveChecks.datesNotStated');
  const stays = facts.stays ?? [];
  const hotels = stays.map(
    ({ city, hotelName = notStated }) => `${i18n.t(`cities.${city}`, { ns: 'catalog' })}: ${hotelName}`,
  );
  return [
    {
      name: 'licence',
      sure: checkedAt !== null,
      detail: checkedAt
        ? t('fiveChecks.licence', { licenceNo: partner.licenseNo, date: formatDate(checkedAt) })
        : t('notSelling'),
    },
    {
      name: 'flight',
      sure: Boolean(facts.airline) && count > 0,
      detail: dotted(
        facts.airline ?? t('fiveChecks.airlineNotStated'),
        describeFlag('directFlight', facts.directFlight),
        slot ? formatDateRange(slot.startDate, slot.endDate) : unchosen,
      ),
    },
    {
      name: 'price',
      sure: inclusions.length > 0,
      detail: dotted(
        formatRupiah(priceIdr),
        inclusions.length > 0
          ? t('fiveChecks.contents', { count: inclusions.length })
          : t('fiveChecks.contentsNotStated'),
      ),
    },
    {
      name: 'hotel',
      sure: stays.length > 0 && stays.every((stay) => stay.hotelName),
      detail: hotels.join('\n') || notStated,
    },
    {
      name: 'visa',
      sure: facts.visaIncluded === true,
      detail: describeFlag('visaIncluded', facts.visaIncluded) ?? notStated,
    },
  ];
}
