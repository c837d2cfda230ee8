import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StayPicker } from '@/components/browse/calendar/StayPicker';
import { SlotPicker } from '@/components/browse/offering/SlotPicker';
import { Notice, Section } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { describeAvailability, isBookable } from '@/lib/browse/availability';

export function hasOtherDates({ offering, slot }: CheckoutState): boolean {
  return offering.slots.some((other) => (offering.daily || other !== slot) && isBookable(other));
}

/** "4 seats left", on the days that were picked. */
export function describeRoomLeft({ offering, quote, slotTrouble }: CheckoutState): string {
  const left = quote && slotTrouble !== 'offSale' ? { quota: quote.seatsLeft, booked: 0 } : undefined;
  return describeAvailability(offering, left).label;
}

/** Why the date will not do, if it will not, and the other dates. */
export function DateChoice({ checkout, onChosen }: { checkout: CheckoutState; onChosen: () => void }): ReactElement {
  const { t } = useTranslation(['checkout', 'stay']);
  const { offering, slot, slotTrouble, values, quantity, pick } = checkout;
  const { category, daily } = offering;
  const others = hasOtherDates(checkout);
  const similar = { label: t('blocked.similar'), onPress: () => router.dismissTo(`/services?category=${category}`) };
  return (
    <>
      {slotTrouble && slotTrouble !== 'undated' && (
        <Notice
          tone="wrong"
          title={describeRoomLeft(checkout)}
          body={t(`blocked.${slotTrouble}`)}
          action={others ? undefined : similar}
        />
      )}
      {others && daily && (
        <Section title={t(category === 'hotel' ? 'stay:chooseNights' : 'stay:chooseDay')}>
          <StayPicker
            offering={offering}
            quantity={Math.max(1, quantity)}
            value={slotTrouble === 'offSale' ? {} : values}
            onChange={({ startDate, endDate, slotId = '' }) => {
              pick({ startDate, endDate, slotId });
              if (slotId) onChosen();
            }}
          />
        </Section>
      )}
      {others && !daily && (
        <SlotPicker
          offering={offering}
          slot={slot}
          room={values.room}
          onChooseSlot={(slotId) => {
            pick({ slotId });
            onChosen();
          }}
        />
      )}
    </>
  );
}
