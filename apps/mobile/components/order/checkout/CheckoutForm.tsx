import type { Offering } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { type ReactElement, useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { TripClashes } from '@/components/account/trips/TripClashes';
import { RoomPicker } from '@/components/browse/offering/RoomPicker';
import { PaymentMethods } from '@/components/order/payment/PaymentMethods';
import { Column, Grid, Page, Section, TextField, useField } from '@/components/ui';
import { useCheckout } from '@/hooks/order/use-checkout';
import { checkoutLink, meetingNeeds } from '@/lib/order/checkout-form';
import { ChosenOffering } from './ChosenOffering';
import { ConfirmBar } from './ConfirmBar';
import { MeetingFields } from './MeetingFields';
import { OpenHold } from './OpenHold';
import { PlanPicker } from './PlanPicker';
import { Terms } from './Terms';
import { TravellerPicker } from './TravellerPicker';

export function CheckoutForm({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation(['checkout', 'payment']);
  const checkout = useCheckout(offering);
  const { form, values, slot, quote, sent } = checkout;
  const travellerIds = checkout.travellers.map(({ id }) => id);
  const notes = useField(form.control, 'notes');
  const page = useRef<ScrollView>(null);

  const unticked = useFormState({ control: form.control, name: 'consents' }).errors.consents;

  // Each scrolls a frame later, when the message that asks for attention has been laid out.
  const revealTop = (): void => void requestAnimationFrame(() => page.current?.scrollTo({ y: 0 }));
  useEffect(() => {
    if (unticked) requestAnimationFrame(() => page.current?.scrollToEnd());
  }, [unticked]);

  return (
    <Page
      title={t('title')}
      back={`/offerings/${offering.id}`}
      width="wide"
      scrollRef={page}
      footer={<ConfirmBar checkout={checkout} onRefused={revealTop} />}
    >
      <Grid minItemWidth={widths.listPane} maxColumns={2} gap="xl">
        <Column gap="lg">
          {checkout.openHold && <OpenHold hold={checkout.openHold} checkout={checkout} />}
          <ChosenOffering checkout={checkout} />
          {slot?.onSale && <TravellerPicker checkout={checkout} />}
          {quote && travellerIds.length > 0 && !sent && (
            <TripClashes offering={offering} dates={quote} travellerIds={travellerIds} pilgrimId={values.pilgrimId} />
          )}
          <RoomPicker
            offering={offering}
            slot={slot}
            value={quote?.room ?? values.room}
            onChange={(room) => checkout.pick({ room })}
          />
          {meetingNeeds(offering).length > 0 && <MeetingFields checkout={checkout} />}
          <PlanPicker checkout={checkout} />
          <Section title={t('payment:payWith')}>
            <PaymentMethods
              choice={checkout.payment}
              onChange={(method) => form.setValue('paymentMethod', method)}
              returnPath={checkoutLink(values)}
            />
          </Section>
          <TextField multiline label={t('notes')} placeholder={t(`notesExamples.${offering.category}`)} {...notes} />
        </Column>
        <Column gap="lg">
          <Terms checkout={checkout} />
        </Column>
      </Grid>
    </Page>
  );
}
