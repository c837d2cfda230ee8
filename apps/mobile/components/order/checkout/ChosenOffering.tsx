import { formatRupiah, MAX_QUANTITY, seatsLeft } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SlotPicker } from '@/components/browse/offering/SlotPicker';
import { OrderPicture } from '@/components/order/orders/OrderPicture';
import { Button, CardList, Column, ListRow, Notice, Stepper, useField } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { describeAvailability, isBookable } from '@/lib/browse/availability';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { ChangedTerms } from './ChangedTerms';

/** What is being booked, when and how many, with whatever has changed about it since the booker looked. */
export function ChosenOffering({ checkout }: { checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation(['checkout', 'catalog']);
  const { offering, slot, slotTrouble, form } = checkout;
  const { category, unit, priceIdr } = offering;
  const quantity = useField(form.control, 'quantity');
  const [changing, setChanging] = useState(false);
  const availability = describeAvailability(offering, slot?.onSale ? slot : undefined).label;
  const hasOtherDates = offering.slots.some((other) => other !== slot && isBookable(other));
  const perUnit = t(`catalog:perUnit.${unit}`);

  function chooseSlot(slotId: string): void {
    checkout.chooseSlot(slotId);
    setChanging(false);
  }

  return (
    <Column>
      <CardList>
        <ListRow
          leading={<OrderPicture order={{ offeringId: offering.id, category, photo: offering.photos[0] ?? null }} />}
          title={offering.title}
          subtitle={dotted(slot && formatDateRange(slot.startDate, slot.endDate), !slotTrouble && availability)}
          action={
            hasOtherDates &&
            !slotTrouble && (
              <Button
                variant="link"
                label={t('change')}
                accessibilityLabel={t('changeDate')}
                onPress={() => setChanging(!changing)}
              />
            )
          }
        />
        {unit !== 'person' && slot && (
          <Column paddingY="xs">
            <Stepper
              label={t(`quantity.${unit}`)}
              hint={`${formatRupiah(priceIdr)} ${perUnit}`}
              value={quantity.value}
              onChange={quantity.onChange}
              max={Math.min(MAX_QUANTITY, seatsLeft(slot))}
            />
          </Column>
        )}
      </CardList>
      {slotTrouble && (
        <Notice
          tone="wrong"
          title={availability}
          body={t(`blocked.${slotTrouble}`)}
          action={
            hasOtherDates
              ? undefined
              : { label: t('blocked.similar'), onPress: () => router.dismissTo(`/services?category=${category}`) }
          }
        />
      )}
      {hasOtherDates && (changing || slotTrouble) && (
        <SlotPicker offering={offering} slot={slot} onChooseSlot={chooseSlot} />
      )}
      <ChangedTerms checkout={checkout} />
    </Column>
  );
}
