import { type TripEntry, tripEntryForm } from '@sesafar/contract';
import { addDays, cities, tripEntryKinds, WELCOME_HOME_DAYS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  ActionButton,
  Button,
  ChoiceChips,
  ConfirmDialog,
  DateField,
  Field,
  FormField,
  FormSheet,
  IconText,
  Row,
  Segments,
  TextField,
  useField,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-trips';

export function AddEntryButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('schedule');
  return <Button variant="outline" icon="add" label={t('entry.add')} onPress={onPress} />;
}

function RemoveButton({ id, onRemoved }: { id: string; onRemoved: () => void }): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'entry.remove' });
  const remove = useApiMutation('removeTripEntry');
  return (
    <Row paddingY="xs">
      <ActionButton small variant="dangerOutline" icon="trash-outline" label={t('action')} done={t('done')}>
        {({ dialog, follow }) => (
          <ConfirmDialog
            {...dialog}
            danger
            title={t('title')}
            body={t('body')}
            confirmLabel={t('confirm')}
            onConfirm={() => follow(remove.mutateAsync({ id }).then(onRemoved))}
          />
        )}
      </ActionButton>
    </Row>
  );
}

interface EntrySheetProps {
  /** With an id it is edited. Without, it is what a new one starts from. */
  entry: Partial<TripEntry>;
  onSaved: (id: string) => void;
  onClose: () => void;
}

/** It shows for as long as it is mounted. */
export function EntrySheet({ entry: { id, ...known }, onSaved, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'entry' });
  const { t: cityName } = useTranslation('catalog', { keyPrefix: 'cities' });
  const earliest = addDays(useToday(), -WELCOME_HOME_DAYS);
  const form = useSchemaForm(tripEntryForm, {
    kind: 'flight',
    title: '',
    note: '',
    ...known,
    time: known.time ?? '',
    endDate: known.endDate === known.startDate ? undefined : known.endDate,
  });
  const { control } = form;
  const { value: kind, onChange: setKind } = useField(control, 'kind');
  const [start, city] = [useField(control, 'startDate'), useField(control, 'city')];
  const [adding, updating] = [useApiMutation('addTripEntry'), useApiMutation('updateTripEntry')];

  async function save(typed: z.output<typeof tripEntryForm>): Promise<void> {
    // What was typed under another kind is no longer on show.
    const details = { ...typed, ...(kind === 'hotel' ? { time: undefined } : { city: undefined }) };
    onSaved((await (id ? updating.mutateAsync({ id, ...details }) : adding.mutateAsync(details))).id);
  }

  return (
    <FormSheet form={form} title={t(id ? 'edit' : 'new')} submitLabel={t('save')} onSubmit={save} onClose={onClose}>
      <Segments
        label={t('kind')}
        options={tripEntryKinds.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={kind}
        onChange={setKind}
      />
      <TextField label={t(`${kind}.title`)} placeholder={t(`${kind}.example`)} {...useField(control, 'title')} />
      {kind === 'hotel' && (
        <Field label={t('city')}>
          <ChoiceChips
            label={t('city')}
            options={[
              ...cities.map((value) => ({ value, label: cityName(value) })),
              { value: '' as const, label: t('otherCity') },
            ]}
            value={city.value ?? undefined}
            onChange={city.onChange}
          />
        </Field>
      )}
      <DateField label={t(`${kind}.start`)} min={earliest} {...start} />
      {kind !== 'hotel' && (
        <FormField control={control} name="time">
          {(field) => (
            <TextField
              {...field}
              value={field.value ?? ''}
              label={t('time')}
              hint={t('timeHint')}
              inputMode="decimal"
            />
          )}
        </FormField>
      )}
      <DateField label={t(`${kind}.end`)} min={start.value} {...useField(control, 'endDate')} />
      <TextField label={t(`${kind}.note`)} {...useField(control, 'note')} />
      <IconText icon="people">{t('shared')}</IconText>
      {id ? <RemoveButton id={id} onRemoved={onClose} /> : null}
    </FormSheet>
  );
}
