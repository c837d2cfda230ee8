import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, type ListRowProps, Spinner } from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { receiptPdf } from '@/hooks/order/use-voucher';

interface ReceiptRowProps extends Partial<Pick<ListRowProps, 'title' | 'subtitle'>> {
  order: Pick<Order, 'id' | 'code'>;
}

export function ReceiptRow({ order, ...words }: ReceiptRowProps): ReactElement {
  const { t } = useTranslation('voucher');
  const saving = useSaveFile();
  return (
    <ListRow
      icon="receipt"
      title={t('receipt')}
      subtitle={t('download')}
      {...words}
      chevron={false}
      trailing={saving.isPending ? <Spinner /> : <Icon name="download-outline" />}
      disabled={saving.isPending}
      onPress={() => saving.mutate(receiptPdf(order))}
    />
  );
}
