import type { Offering, Slot } from '@sesafar/contract';
import { seatsLeft } from '@sesafar/rules';
import { i18n } from '@/lib/i18n';
import { isBookable } from './choice';

const SCARCE_SEATS = 5;

interface Availability {
  label: string;
  tone: 'solid' | 'waiting' | 'wrong';
}

/** "Full" or "4 seats left", in the offering's own unit. */
export function describeAvailability(
  { category, unit }: Pick<Offering, 'category' | 'unit'>,
  slot: Pick<Slot, 'quota' | 'booked' | 'mostLeft'> | null | undefined,
): Availability {
  const t = i18n.getFixedT(null, 'catalog');
  if (!slot) return { label: t('offSale'), tone: 'wrong' };
  const count = seatsLeft(slot);
  if (count <= 0) return { label: t('full'), tone: 'wrong' };
  const quantity = t(`quantity.${category === 'visa' ? category : unit}`, { count });
  return { label: t('left', { quantity }), tone: count <= SCARCE_SEATS ? 'waiting' : 'solid' };
}

export { isBookable };
