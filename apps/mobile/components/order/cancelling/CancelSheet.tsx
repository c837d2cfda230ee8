import { isRefusal, type Order } from '@sesafar/contract';
import { isCommitted } from '@sesafar/rules';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PolicyAsBought } from '@/components/order/orders/PolicyAsBought';
import { Button, Loaded, Notice, Row, Sheet, SkeletonText, Text, TextField, toast } from '@/components/ui';
import { useUpload } from '@/hooks/account/use-upload';
import { useCancelQuote } from '@/hooks/order/use-cancel-quote';
import { useOrderChange } from '@/hooks/order/use-orders';
import { describeError } from '@/lib/describe-error';
import { canSplit, leavingOf } from '@/lib/order/leaving';
import { LeaverPicker } from './LeaverPicker';
import { QuoteCard } from './QuoteCard';
import { LONGEST_REASON, type Reason, ReasonFields } from './ReasonFields';

interface CancelSheetProps {
  order: Order;
  /** The partner accepted the order while this was open. */
  justAccepted: boolean;
  onClose: () => void;
}

/** Cancels or withdraws at once until the partner has confirmed, and after that asks the team to. */
export function CancelSheet({ order, justAccepted, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation('moves');
  const { id, status, partnerName: partner } = order;
  const [ticked, setTicked] = useState(canSplit(order) ? [] : order.travellerIds);
  const [reason, setReason] = useState<Reason>({ text: '' });
  const [tried, setTried] = useState(false);
  const leaving = leavingOf(order, ticked);
  const quote = useCancelQuote(order, leaving);
  const upload = useUpload();
  const request = useOrderChange('requestCancellation');
  const cancel = useOrderChange('cancelOrder');
  const withdraw = useOrderChange('withdrawTravellers');

  const [asks, held] = [isCommitted(status), status === 'awaiting_payment'];
  const atOnce = leaving.whole || leaving.units === 0 ? 'cancel' : 'withdraw';
  const deed = asks ? 'ask' : atOnce;
  const topic = reason.topic && reason.topic !== 'other' && t(`ask.topics.${reason.topic}`);
  const note = [topic, reason.text.trim()].filter(Boolean).join(': ');

  const sending = useMutation({
    async mutationFn(): Promise<void> {
      const travellerIds = leaving.whole ? undefined : leaving.leavers.map((leaver) => leaver.id);
      const letterKey = reason.letter && (await upload.mutateAsync(reason.letter));
      if (asks) await request.mutateAsync({ id, reason: note, travellerIds, letterKey });
      else await (travellerIds ? withdraw.mutateAsync({ id, note, travellerIds }) : cancel.mutateAsync({ id, note }));
      onClose();
      toast(t(`${deed}.done`));
    },
  });

  const explained = justAccepted && isRefusal(sending.error, 'invalid_transition');
  const footer = (
    <>
      {sending.error && !explained && <Notice tone="wrong" body={describeError(sending.error)} />}
      <Row wrap>
        {!asks && <Button grow variant="outline" label={t('cancel.keep')} onPress={onClose} />}
        <Button
          grow
          variant={asks ? 'primary' : 'danger'}
          label={t(`${deed}.confirm`)}
          disabled={!held && !quote.data && !sending.isPending}
          busy={sending.isPending}
          onPress={() => (asks && !note ? setTried(true) : sending.mutate())}
        />
      </Row>
    </>
  );
  return (
    <Sheet visible title={t(asks ? 'ask.action' : 'cancel.title')} footer={footer} onClose={onClose}>
      {justAccepted && <Notice tone="waiting" title={t('ask.accepted', { partner })} body={t('ask.acceptedBody')} />}
      {!asks && <Text tone="muted">{t(held ? 'cancel.unpaid' : `${atOnce}.paid`)}</Text>}
      <LeaverPicker order={order} value={ticked} onChange={setTicked} />
      {leaving.units === 0 && <Notice flat body={t('leaving.tickFirst')} />}
      {!held && leaving.units > 0 && (
        <Loaded query={quote} skeleton={<SkeletonText lines={6} />}>
          {({ feeIdr, refundIdr }) =>
            feeIdr === null || refundIdr === null ? (
              <>
                <Text variant="small">{t('ask.noFigure', { partner })}</Text>
                <PolicyAsBought order={order} />
              </>
            ) : (
              <QuoteCard {...{ order, leaving, feeIdr, refundIdr }} />
            )
          }
        </Loaded>
      )}
      {asks ? (
        <ReasonFields
          value={reason}
          onChange={setReason}
          error={tried && !note ? t('ask.reasonNeeded') : undefined}
          progress={upload.isPending ? upload.progress : undefined}
        />
      ) : (
        <TextField
          label={t('cancel.reason')}
          maxLength={LONGEST_REASON}
          value={reason.text}
          onChange={(text) => setReason({ text })}
        />
      )}
    </Sheet>
  );
}
