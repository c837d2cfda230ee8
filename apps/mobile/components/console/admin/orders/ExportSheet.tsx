import { MAX_EXPORTED_ORDERS, orderExport, type OrderFilters } from '@sesafar/contract';
import { addMonths, dayInJakarta, XLSX } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, FormSheet, Text, useField } from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { serverNow } from '@/lib/server-clock';

export function ExportSheet({ filters, onClose }: { filters: OrderFilters; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['allOrders', 'tabs']);
  const today = dayInJakarta(new Date(serverNow()));
  const form = useSchemaForm(orderExport, { ...filters, from: addMonths(today, -1), to: today });
  const saving = useSaveFile();
  return (
    <FormSheet
      form={form}
      title={t('export.title')}
      submitLabel={t('export.confirm')}
      onSubmit={(wish) =>
        saving.mutateAsync({
          title: `${t('tabs:orders')} ${wish.from} ${wish.to}`,
          mediaType: XLSX,
          download: (api) => api.exportOrders(wish),
        })
      }
      onClose={onClose}
    >
      <Text variant="small">{t('export.body', { limit: MAX_EXPORTED_ORDERS })}</Text>
      <DateField label={t('export.from')} max={today} {...useField(form.control, 'from')} />
      <DateField label={t('export.to')} max={today} {...useField(form.control, 'to')} />
    </FormSheet>
  );
}
