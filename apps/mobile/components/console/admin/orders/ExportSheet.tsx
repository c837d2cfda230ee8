import { MAX_EXPORTED_ORDERS, orderExport, type DayRange, type OrderFilters } from '@sesafar/contract';
import { addMonths, dayInJakarta, XLSX } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayFields } from '@/components/console/admin/DayFields';
import { FormSheet, Text } from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { serverNow } from '@/lib/server-clock';

export function ExportSheet({
  filters,
  onClose,
}: {
  filters: OrderFilters & DayRange;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['allOrders', 'tabs']);
  const today = dayInJakarta(new Date(serverNow()));
  const { to = today, from = addMonths(to, -1) } = filters;
  const form = useSchemaForm(orderExport, { ...filters, from, to });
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
      <DayFields control={form.control} max={today} />
    </FormSheet>
  );
}
