import { type EmergencyNumber, emergencyNumberDetails } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, SwitchRow, TextField, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { DeleteButton } from './DeleteButton';

export function EmergencyNumberSheet({
  entry,
  onClose,
}: {
  entry?: EmergencyNumber;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('content');
  const form = useSchemaForm(emergencyNumberDetails, entry ?? { number: '', name: { id: '', en: '' }, urgent: false });
  const add = useApiMutation('addEmergencyNumber');
  const update = useApiMutation('updateEmergencyNumber');
  const remove = useApiMutation('deleteEmergencyNumber');
  const urgent = useField(form.control, 'urgent');
  return (
    <FormSheet
      form={form}
      title={t(entry ? 'numbers.edit' : 'numbers.add')}
      submitLabel={t('save')}
      onSubmit={(details) => (entry ? update.mutateAsync({ id: entry.id, ...details }) : add.mutateAsync(details))}
      onClose={onClose}
    >
      <TextField
        label={t('numbers.number')}
        hint={t('numbers.numberHint')}
        inputMode="tel"
        {...useField(form.control, 'number')}
      />
      <TextField label={t('numbers.names.id')} {...useField(form.control, 'name.id')} />
      <TextField label={t('numbers.names.en')} {...useField(form.control, 'name.en')} />
      <SwitchRow
        label={t('numbers.urgent')}
        hint={t('numbers.urgentHint')}
        value={urgent.value}
        onChange={urgent.onChange}
      />
      {entry && (
        <DeleteButton name={entry.number} onDelete={() => remove.mutateAsync({ id: entry.id }).then(onClose)} />
      )}
    </FormSheet>
  );
}
