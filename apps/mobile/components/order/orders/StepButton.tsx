import type { Order } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ReasonDialog } from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';
import { openRequestOn } from '@/lib/order/leaving';

interface StepButtonProps {
  order: Order;
  step: 'accept' | 'reject' | 'start' | 'complete';
  small?: boolean;
}

/** A step of fulfilment, for a partner or an admin. Only a rejection must give its reason. */
export function StepButton({ order, step, small }: StepButtonProps): ReactElement {
  const { t } = useTranslation('moves');
  const move = useOrderChange(`${step}Order`);
  const rejects = step === 'reject';
  const look = openRequestOn(order) ? 'outline' : 'primary';
  return (
    <ActionButton
      small={small}
      variant={rejects ? 'dangerOutline' : look}
      label={t(`${step}.action`)}
      done={t(`${step}.done`)}
    >
      {({ dialog, follow }) => (
        <ReasonDialog
          {...dialog}
          title={t(`${step}.title`)}
          body={t(`${step}.body`, { total: formatRupiah(order.paidIdr) })}
          label={t(rejects ? 'reason' : 'note')}
          suggestions={rejects ? t('rejectReasons', { returnObjects: true }) : undefined}
          optional={!rejects}
          danger={rejects}
          confirmLabel={t(`${step}.confirm`)}
          onConfirm={(note) => follow(move.mutateAsync({ id: order.id, note }))}
        />
      )}
    </ActionButton>
  );
}
