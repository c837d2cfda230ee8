import { type Order, text } from '@sesafar/contract';
import { formatRupiah, paidForIdr, refundAtFee } from '@sesafar/rules';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PolicyAsBought } from '@/components/order/orders/PolicyAsBought';
import { ChoiceChips, FormSheet, MoneyField, TextField, toast, useField } from '@/components/ui';
import { useCancelQuote } from '@/hooks/order/use-cancel-quote';
import { useOrderChange } from '@/hooks/order/use-orders';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { leavingOf, openRequestOn } from '@/lib/order/leaving';
import { LeaverPicker } from './LeaverPicker';
import { QuoteCard } from './QuoteCard';

const usualPercents = [0, 25, 50, 75, 100];

/** An admin cancels a confirmed order or takes some travellers off it, starting from the fee that the request fixed. */
export function DecideSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation('moves');
  const request = openRequestOn(order);
  const [ticked, setTicked] = useState(request?.travellerIds ?? order.travellerIds);
  const leaving = leavingOf(order, ticked);
  const { leavers, whole, units } = leaving;
  const quotedIdr = useCancelQuote(order, leaving).data?.feeIdr ?? undefined;
  const mostIdr = paidForIdr(order, units);
  const form = useSchemaForm(z.object({ feeIdr: z.int().min(0).max(mostIdr), note: text(1000) }), { note: '' });
  const fee = useField(form.control, 'feeIdr');
  const cancel = useOrderChange('cancelOrder');
  const withdraw = useOrderChange('withdrawTravellers');

  // A buyer who has not asked to leave pays no fee unless the admin sets one.
  const startIdr = request ? quotedIdr : 0;
  // A quote that arrives late must not replace the fee that the admin has set for these travellers.
  const [feeSetFor, setFeeSetFor] = useState<string[]>();
  useEffect(() => {
    if (startIdr !== undefined && feeSetFor !== ticked) form.setValue('feeIdr', startIdr, { shouldValidate: true });
  }, [form, startIdr, feeSetFor, ticked]);

  function setFee(amountIdr: number | undefined): void {
    setFeeSetFor(ticked);
    fee.onChange(amountIdr);
  }

  const deed = whole ? 'cancel' : 'withdraw';
  async function decide({ feeIdr, note }: { feeIdr: number; note: string }): Promise<void> {
    const decision = { id: order.id, note, requestId: request?.id };
    await (whole
      ? cancel.mutateAsync({ ...decision, refundIdr: refundAtFee(order, units, feeIdr) })
      : withdraw.mutateAsync({ ...decision, feeIdr, travellerIds: leavers.map(({ id }) => id) }));
    toast(t(`${deed}.done`));
  }

  const shareIdr = (percent: number): number => Math.floor((mostIdr * percent) / 100);
  const quoted =
    quotedIdr !== undefined && t(request ? 'admin.fixed' : 'admin.tiers', { amount: formatRupiah(quotedIdr) });
  return (
    <FormSheet
      form={form}
      title={t(`${deed}.title`)}
      submitLabel={t(`${deed}.confirm`)}
      onSubmit={decide}
      onClose={onClose}
    >
      <LeaverPicker order={order} value={ticked} onChange={(ids) => ids.length > 0 && setTicked(ids)} />
      <PolicyAsBought order={order} />
      <MoneyField
        label={t('quote.fee')}
        hint={[quoted, t('admin.feeRange', { amount: formatRupiah(mostIdr) })].filter(Boolean).join(' ')}
        {...fee}
        onChange={setFee}
      />
      <ChoiceChips
        label={t('admin.shares')}
        options={usualPercents.map((value) => ({ value, label: `${value}%` }))}
        value={usualPercents.find((percent) => shareIdr(percent) === fee.value)}
        onChange={(percent) => setFee(shareIdr(percent))}
      />
      {fee.value <= mostIdr && (
        <QuoteCard
          order={order}
          leaving={leaving}
          feeIdr={fee.value}
          refundIdr={refundAtFee(order, units, fee.value)}
        />
      )}
      <TextField multiline label={t('admin.note')} hint={t('admin.noteHint')} {...useField(form.control, 'note')} />
    </FormSheet>
  );
}
