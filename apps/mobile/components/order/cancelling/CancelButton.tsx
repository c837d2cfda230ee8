import type { Order } from '@sesafar/contract';
import { isCommitted } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '@/components/ui';
import { openRequestOn } from '@/lib/order/leaving';
import { progressTitle } from '@/lib/order/order-words';
import { whenOnline } from '@/lib/when-online';
import { CancelSheet } from './CancelSheet';
import { DecideSheet } from './DecideSheet';

function Overtaken({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation('moves');
  const asked = openRequestOn(order) ? 'requested' : 'decided';
  return (
    <Dialog
      visible
      title={t('overtaken.title')}
      footer={<Button label={t('overtaken.seen')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text tone="muted">
        {t(`overtaken.${isCommitted(order.status) ? asked : 'ended'}`, { status: progressTitle(order) })}
      </Text>
    </Dialog>
  );
}

/** Its sheet outlives the button, so that it can say what happened if the order changes under it. */
export function CancelButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('moves');
  const [seen, setSeen] = useState<Order>();
  const asks = order.allowedActions.includes('request_cancel');
  const offered = asks || order.allowedActions.includes('cancel');
  const decides = order.relation === 'admin' && isCommitted(order.status);
  const request = openRequestOn(order);
  const withdraws = decides && Boolean(request?.travellerIds);
  const decidingLook = request ? 'primary' : 'dangerOutline';
  const onClose = (): void => setSeen(undefined);

  function sheet(opened: Order): ReactElement {
    if (!offered || openRequestOn(opened)?.id !== request?.id) return <Overtaken order={order} onClose={onClose} />;
    if (decides) return <DecideSheet order={order} onClose={onClose} />;
    return <CancelSheet order={order} justAccepted={asks && !isCommitted(opened.status)} onClose={onClose} />;
  }

  return (
    <>
      {offered && (
        <Button
          grow
          variant={decides ? decidingLook : 'outline'}
          label={withdraws ? t('admin.withdraw') : t(asks ? 'ask.action' : 'cancel.action')}
          onPress={whenOnline(() => setSeen(order))}
        />
      )}
      {seen && sheet(seen)}
    </>
  );
}
