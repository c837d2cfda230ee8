import { formatRupiah, MAX_QUANTITY } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderPicture } from '@/components/order/orders/OrderPicture';
import { Button, CardList, Column, ListRow, Stepper, useField } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { countsTravellers } from '@/lib/order/checkout-sale';
import { describeChoice } from '@/lib/order/order-words';
import { ChangedTerms } from './ChangedTerms';
import { DateChoice, describeRoomLeft, hasOtherDates } from './DateChoice';

/** What is being booked, when and how many, with whatever has changed about it since the booker looked. */
export function ChosenOffering({ checkout }: { checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation(['checkout', 'catalog']);
  const { offering, quote, slotTrouble, form } = checkout;
  const { category, unit } = offering;
  const quantity = useField(form.control, 'quantity');
  const [changing, setChanging] = useState(false);
  const chosen =
    quote &&
    dotted(
      formatDateRange(quote.startDate, quote.endDate),
      describeChoice({ ...offering, ...quote, room: null }),
      !slotTrouble && describeRoomLeft(checkout),
    );
  return (
    <Column>
      <CardList>
        <ListRow
          leading={<OrderPicture order={{ offeringId: offering.id, category, photo: offering.photos[0] ?? null }} />}
          title={offering.title}
          subtitle={chosen ?? offering.partner.companyName}
          action={
            hasOtherDates(checkout) &&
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
        {!countsTravellers(unit) && quote && (
          <Column paddingY="xs">
            <Stepper
              label={t(`quantity.${unit}`)}
              hint={`${formatRupiah(quote.priceIdr)} ${t(`catalog:perUnit.${unit}`)}`}
              value={quantity.value}
              onChange={quantity.onChange}
              max={Math.min(MAX_QUANTITY, quote.seatsLeft)}
            />
          </Column>
        )}
      </CardList>
      {(changing || slotTrouble) && <DateChoice checkout={checkout} onChosen={() => setChanging(false)} />}
      <ChangedTerms checkout={checkout} />
    </Column>
  );
}
