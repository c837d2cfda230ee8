import { isRefusal, type RefusalCode } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconText, Notice, Row, Text, useWide } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { describeError } from '@/lib/describe-error';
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
const isShownInTheForm = (error: unknown): boolean => isRefusal(error) && shownInTheForm.includes(error.code);

interface ConfirmBarProps {
  checkout: CheckoutState;
  /** The form now shows why the order was refused. */
  onRefused: () => void;
}

export function ConfirmBar({ checkout, onRefused }: ConfirmBarProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { offering, slot, form, travellers, quantity, totalIdr, payment, people, placing, obstacle } = checkout;
  const wide = useWide();

  const confirm = form.handleSubmit(({ offeringId, slotId, pilgrimId, notes, consents }) => {
    if (offering.requiredDocs.length > 0 && !consents)
      return form.setError('consents', { message: t('consentNeeded') });
    const travellerIds = travellers.map(({ id }) => id);
    // The last refusal must not linger over the next screen.
    dismissToast();
    placing.mutate(
      {
        offeringId,
        slotId,
        pilgrimId,
        notes,
        travellerIds,
        quantity,
        paymentMethod: payment.method,
        expectedTotalIdr: totalIdr,
        termsVersion: slot?.termsVersion,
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
  const ordersCanHelp = isRefusal(error, 'too_many_holds');
  return (
    <Column gap="sm">
      {unanswered && <Notice tone="waiting" title={t('unanswered.title')} body={t('unanswered.body')} />}
      {error && !unanswered && !isShownInTheForm(error) && (
        <Notice
          tone="wrong"
          body={describeError(error)}
          action={ordersCanHelp ? { label: t('seeOrders'), onPress: () => router.dismissTo('/orders') } : undefined}
        />
      )}
      {obstacle && !unanswered && people.data && !busy && (
        <Row justify={wide ? 'end' : 'start'}>
          <IconText icon="alert-circle" tone="wrong">
            {t(`toGoOn.${obstacle}`)}
          </IconText>
        </Row>
      )}
      <Row wrap gap="lg" justify={wide ? 'end' : 'between'}>
        <Column gap="none" align={wide ? 'end' : 'start'}>
          <Text variant="caption" tone="muted">
            {describePriceLine({ quantity, priceIdr: offering.priceIdr })}
          </Text>
          <Text variant="amount" aria-live="polite">
            {formatRupiah(totalIdr)}
          </Text>
        </Column>
        <Button
          grow={!wide}
          label={t('confirm')}
          disabled={obstacle !== undefined}
          busy={busy}
          onPress={whenOnline(() => void confirm())}
        />
      </Row>
    </Column>
  );
}
