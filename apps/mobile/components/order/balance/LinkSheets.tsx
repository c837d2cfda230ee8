import type { Order, PaymentLink } from '@sesafar/contract';
import { dueNowIdr, formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Quote } from '@/components/order/orders/Quote';
import { Button, CardList, ConfirmButton, FactRow, IconText, Notice, Row, Sheet, Text } from '@/components/ui';
import { usePartAmount } from '@/hooks/order/use-part-amount';
import { useApiMutation } from '@/hooks/use-api';
import { useShare } from '@/hooks/use-share';
import { formatMoment, formatTime } from '@/lib/dates';
import { describeError } from '@/lib/describe-error';
import { AmountField } from './AmountField';

interface LinkSheetProps {
  order: Order;
  onClose: () => void;
}

/** A link for a hold is of no use once the hold has run out. */
export function describeLinkEnd(order: Order, link: PaymentLink): string {
  return formatMoment((order.status === 'awaiting_payment' ? order : link).expiresAt);
}

export function NewLinkSheet({
  order,
  onMade,
  onClose,
}: LinkSheetProps & { onMade: (link: PaymentLink) => void }): ReactElement {
  const { t } = useTranslation('balance', { keyPrefix: 'links' });
  const amount = usePartAmount(order);
  const { mutate, error, isPending } = useApiMutation('sendPaymentLink');
  const make = (amountIdr: number): void => mutate({ id: order.id, amountIdr }, { onSuccess: (link) => onMade(link) });
  const footer = (
    <>
      {error && <Notice tone="wrong" body={describeError(error)} />}
      <Button icon="link" label={t('make')} busy={isPending} onPress={() => amount.submit(make)} />
    </>
  );
  return (
    <Sheet visible title={t('ask')} footer={footer} onClose={onClose}>
      <Text variant="small">{t('how')}</Text>
      {order.status === 'awaiting_payment' ? (
        <Notice
          tone="waiting"
          body={t('forHold', { amount: formatRupiah(dueNowIdr(order)), time: formatTime(order.expiresAt) })}
        />
      ) : (
        <AmountField order={order} amount={amount} />
      )}
      <IconText icon="lock-closed">{t('privacy')}</IconText>
    </Sheet>
  );
}

export function LinkSheet({ order, link, onClose }: LinkSheetProps & { link: PaymentLink }): ReactElement {
  const { t } = useTranslation('balance', { keyPrefix: 'links' });
  const share = useShare();
  const withdraw = useApiMutation('withdrawPaymentLink');
  const [amount, when] = [formatRupiah(link.amountIdr), describeLinkEnd(order, link)];
  const footer = (
    <Row wrap>
      <ConfirmButton
        danger
        variant="dangerOutline"
        {...t('withdraw', { returnObjects: true })}
        onConfirm={() => withdraw.mutateAsync({ id: link.id }).then(onClose)}
      />
      <Button
        grow
        icon="share-social"
        label={t('share')}
        onPress={() => share(`${t('message', { amount, when, title: order.title })}\n${link.url}`)}
      />
    </Row>
  );
  return (
    <Sheet visible title={t('title')} footer={footer} onClose={onClose}>
      <CardList>
        <FactRow label={t('amount')} value={<Text variant="amount">{amount}</Text>} />
        <FactRow label={t('goodUntil')} value={when} />
      </CardList>
      <Quote from={t('once')} text={link.url} />
      <IconText icon="notifications-outline">{t('willTell')}</IconText>
    </Sheet>
  );
}
