import type { Order, TripOrder } from '@sesafar/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileViewer } from '@/components/account/files/FileViewer';
import { Button, CardList, ListRow, Loaded, Sheet, Text } from '@/components/ui';
import type { PrivateFile } from '@/hooks/account/use-private-files';
import { useArrangements, visaOf } from '@/hooks/order/use-arrangements';
import { useOrder } from '@/hooks/order/use-orders';
import { attachedFile, useVoucher } from '@/hooks/order/use-voucher';

interface DeliveredVisaProps {
  order: TripOrder;
  traveller: { id: string; name: string };
  onClose: () => void;
}

function AttachedFiles({ order, onOpen }: { order: Order; onOpen: (file: PrivateFile) => void }): ReactElement {
  const { t } = useTranslation('readiness');
  const files = useVoucher(order).data?.files ?? [];
  if (files.length === 0) return <Text tone="muted">{t('noVisaFile', { partner: order.partnerName })}</Text>;
  return (
    <CardList>
      {files.map((file) => (
        <ListRow
          key={file.key}
          icon="document-text"
          title={file.title}
          onPress={() => onOpen(attachedFile(order, file))}
        />
      ))}
    </CardList>
  );
}

/** Opens the traveller's own visa file, or else lists what the partner attached to the order. */
export function DeliveredVisa({ order, traveller: { id, name }, onClose }: DeliveredVisaProps): ReactElement {
  const { t } = useTranslation(['upload', 'documents']);
  const whole = useOrder(order.id);
  const arranged = useArrangements(order).find(({ travellerId }) => travellerId === id);
  const [chosen, setChosen] = useState<PrivateFile>();
  const file = chosen ?? (arranged && visaOf(order, arranged));
  if (file) return <FileViewer file={file} onClose={onClose} />;

  function openOrder(): void {
    onClose();
    router.push(`/orders/${order.id}`);
  }
  return (
    <Sheet
      visible
      title={t('title.visa', { name })}
      footer={<Button variant="outline" label={t('documents:visa.open')} onPress={openOrder} />}
      onClose={onClose}
    >
      <Loaded query={whole}>{(loaded) => <AttachedFiles order={loaded} onOpen={setChosen} />}</Loaded>
    </Sheet>
  );
}
