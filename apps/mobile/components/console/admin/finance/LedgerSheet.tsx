import { MAX_LEDGER_ROWS, routes } from '@sesafar/contract';
import { addDays, monthsLater, XLSX } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayFields } from '@/components/console/admin/DayFields';
import { FormSheet, Text } from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatMonthInFull } from '@/lib/dates';

export function LedgerSheet({ month, onClose }: { month: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('finance', { keyPrefix: 'ledger' });
  const [from, to] = [`${month}-01`, addDays(`${monthsLater(month, 1)}-01`, -1)];
  const form = useSchemaForm(routes.exportLedger.input, { month, from, to });
  const saving = useSaveFile();
  return (
    <FormSheet
      form={form}
      title={t('title', { month: formatMonthInFull(month) })}
      submitLabel={t('confirm')}
      onSubmit={(wish) =>
        saving.mutateAsync({
          title: t('title', { month: `${wish.from ?? from} ${wish.to ?? to}` }),
          mediaType: XLSX,
          download: (api) => api.exportLedger(wish),
        })
      }
      onClose={onClose}
    >
      <Text variant="small">{t('body', { limit: MAX_LEDGER_ROWS })}</Text>
      <DayFields control={form.control} min={from} max={to} />
    </FormSheet>
  );
}
