import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, type ListRowProps, Spinner } from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { receiptPdf } from '@/hooks/order/use-voucher';

interface ReceiptRowProps extends Partial<Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'aria-label'>> {
  paymentId: string;
  /** Tells the file from other receipts. */
  name: string;
}

export function ReceiptRow({ paymentId, name, ...words }: ReceiptRowProps): ReactElement {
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
      onPress={() => saving.mutate(receiptPdf(paymentId, name))}
    />
  );
}
