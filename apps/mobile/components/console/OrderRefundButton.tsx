import { type Order, text } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormSheet, MoneyField, Text, TextField, toast, useField } from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { whenOnline } from '@/lib/when-online';

function RefundSheet({ order: { id, paidIdr }, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation('dues', { keyPrefix: 'refund' });
  const form = useSchemaForm(z.object({ amountIdr: z.int().min(1).max(paidIdr), note: text(1000) }), { note: '' });
  const amount = useField(form.control, 'amountIdr');
  const refund = useOrderChange('refundOrder');
  return (
    <FormSheet
      form={form}
      title={t('action')}
      submitLabel={amount.value > 0 ? t('confirm', { amount: formatRupiah(amount.value) }) : t('action')}
      onSubmit={(part) => refund.mutateAsync({ id, ...part }).then(() => toast(t('done')))}
      onClose={onClose}
    >
      <Text variant="small">{t('body')}</Text>
      <MoneyField label={t('amount')} hint={t('most', { amount: formatRupiah(paidIdr) })} {...amount} />
      <TextField multiline label={t('note')} {...useField(form.control, 'note')} />
    </FormSheet>
  );
}

/** An admin gives back a part of what any order keeps. */
export function OrderRefundButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('dues');
  // The limit stays as it was, or a retry after a lost reply could be refused for its own refund.
  const [seen, setSeen] = useState<Order>();
  return (
    <>
      <Button grow variant="outline" label={t('refund.action')} onPress={whenOnline(() => setSeen(order))} />
      {seen && <RefundSheet order={seen} onClose={() => setSeen(undefined)} />}
    </>
  );
}
