import { detailsOf, isRefusal, type RefusalCode } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconText, Notice, Row, Text, useWide } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { describeError } from '@/lib/describe-error';
import { asksForDetails, meetingNeeds } from '@/lib/order/checkout-form';
import { describePriceLine } from '@/lib/order/order-words';
import { toastError } from '@/lib/toast-error';
import { whenOnline } from '@/lib/when-online';
import { dismissToast } from '@/stores/toasts';
import { leaveCheckoutFor } from './leave-checkout';

/** The form reloads after a refusal, and shows each of these in its own place with the way to mend it. */
const shownInTheForm: RefusalCode[] = [
  'offering_unavailable',
  'quota_full',
  'document_missing',
  'traveller_booked',
  'terms_changed',
  'insufficient_balance',
];
/** The form knows whether each traveller is ready, and only the server compares their passports. */
const passportSharer = (error: unknown): string | undefined =>
  detailsOf(error, 'document_missing')?.problems.find(({ reason }) => reason === 'same_number')?.travellerName;
const isShownInTheForm = (error: unknown): boolean =>
  isRefusal(error) && shownInTheForm.includes(error.code) && !passportSharer(error);

/** What is paid today, or the price of one until there is enough to add up. */
function DueToday({ checkout }: { checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation(['checkout', 'catalog']);
  const { offering, quote, quantity, priceIdr, totalIdr, dueIdr, plan } = checkout;
  const sum = plan === 'deposit' ? t('plan.todayOf', { total: formatRupiah(totalIdr) }) : describePriceLine(checkout);
  const each = quote ? t(`catalog:perUnit.${offering.unit}`) : t('from');
  const known = quote && quantity > 0;
  return (
    <Column gap="none" align={useWide() ? 'end' : 'start'}>
      <Text variant="caption" tone="muted">
        {known ? sum : each}
      </Text>
      <Text variant="amount" aria-live="polite">
        {formatRupiah(known ? dueIdr : priceIdr)}
      </Text>
    </Column>
  );
}

interface ConfirmBarProps {
  checkout: CheckoutState;
  /** The form now shows why the order was refused. */
  onRefused: () => void;
}

export function ConfirmBar({ checkout, onRefused }: ConfirmBarProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { offering, slot, quote, form, travellers, quantity, totalIdr, plan, payment, people, placing, obstacle } =
    checkout;
  const wide = useWide();

  const confirm = form.handleSubmit(({ offeringId, pilgrimId, notes, meeting, consents }) => {
    if (!slot || !quote) return;
    if (asksForDetails(offering) && !consents) return form.setError('consents', { message: t('consentNeeded') });
    const travellerIds = travellers.map(({ id }) => id);
    // The last refusal must not linger over the next screen.
    dismissToast();
    placing.mutate(
      {
        offeringId,
        slotId: slot.id,
        room: quote.room ?? undefined,
        ...(offering.daily && { startDate: quote.startDate, endDate: quote.endDate }),
        ...(meetingNeeds(offering).length > 0 && { meeting }),
        plan,
        pilgrimId,
        notes,
        travellerIds,
        quantity,
        paymentMethod: payment.method,
        expectedTotalIdr: totalIdr,

        sharesDetails: consents,
      },
      {
        onSuccess: (order) => leaveCheckoutFor(order),
        onError(error) {
          if (!isShownInTheForm(error)) return;
          toastError(error);
          onRefused();
        },
      },
    );
  });

  const { error } = placing;
  const busy = placing.isPending || placing.isSuccess;
  const unanswered = obstacle === 'unanswered';
  const unasked = obstacle === 'undated' || obstacle === 'nobody';
  const sharer = passportSharer(error);
  const ordersCanHelp = isRefusal(error, 'too_many_holds');
  return (
    <Column gap="sm">
      {unanswered && <Notice tone="waiting" title={t('unanswered.title')} body={t('unanswered.body')} />}
      {error && !unanswered && !isShownInTheForm(error) && (
        <Notice
          tone="wrong"
          body={sharer ? t('blocked.samePassport', { name: sharer }) : describeError(error)}
          action={ordersCanHelp ? { label: t('seeOrders'), onPress: () => router.dismissTo('/orders') } : undefined}
        />
      )}
      {obstacle && !unanswered && (people.data ?? obstacle === 'undated') && !busy && (
        <Row justify={wide ? 'end' : 'start'}>
          <IconText icon={unasked ? 'information-circle' : 'alert-circle'} tone={unasked ? 'muted' : 'wrong'}>
            {t(`toGoOn.${obstacle}`)}
          </IconText>
        </Row>
      )}
      <Row wrap gap="lg" justify={wide ? 'end' : 'between'}>
        <DueToday checkout={checkout} />
        <Button
          grow={!wide}
          label={t(plan === 'deposit' ? 'plan.confirm' : 'confirm')}
          disabled={obstacle !== undefined}
          busy={busy}
          onPress={whenOnline(() => void confirm())}
        />
      </Row>
    </Column>
  );
}
