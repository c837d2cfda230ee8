import { type Order, text } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton, ChoiceChips, ConfirmDialog, MoneyField, TextField, useField } from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { PolicyAsBought } from './PolicyAsBought';

const usualPercents = [100, 75, 50, 25, 0];

/** Cancelling after confirmation, where an admin sets the refund by the policy. */
export function AdminCancelButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('moves');
  const cancel = useOrderChange('cancelOrder');
  const form = useSchemaForm(z.object({ refundIdr: z.int().min(0).max(order.totalIdr), note: text(1000) }), {
    note: '',
  });
  const refund = useField(form.control, 'refundIdr');
  const note = useField(form.control, 'note');
  const shareIdr = (percent: number): number => Math.round((order.totalIdr * percent) / 100);
  return (
    <ActionButton variant="dangerOutline" label={t('cancel.action')} done={t('cancel.done')}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          danger
          title={t('cancel.title')}
          body={t('admin.body')}
          confirmLabel={t('cancel.confirm')}
          cancelLabel={t('cancel.keep')}
          onConfirm={() =>
            void form.handleSubmit((decision) => follow(cancel.mutateAsync({ id: order.id, ...decision })))()
          }
        >
          <PolicyAsBought order={order} />
          <MoneyField
            label={t('admin.refund')}
            hint={t('admin.refundHint', { total: formatRupiah(order.totalIdr) })}
            {...refund}
          />
          <ChoiceChips
            label={t('admin.shares')}
            options={usualPercents.map((value) => ({ value, label: `${value}%` }))}
            value={usualPercents.find((percent) => shareIdr(percent) === refund.value)}
            onChange={(percent) => refund.onChange(shareIdr(percent))}
          />
          <TextField multiline label={t('admin.note')} {...note} />
        </ConfirmDialog>
      )}
    </ActionButton>
  );
}
