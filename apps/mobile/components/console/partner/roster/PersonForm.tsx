import { officeFields, officePilgrimForm, type RosterPerson } from '@sesafar/contract';
import { genders, hasVisaDesk, ministryFields, roomSharings } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { MinistryFields } from '@/components/order/arrangements/MinistryFields';
import { ChoiceChips, DateField, Field, FormSheet, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { dayOnDevice } from '@/lib/device-zone';
import type { RosterProps, RosterSheetProps } from './open-roster';

type Typed = z.input<typeof officePilgrimForm>;

function OfficeFields({ roster }: RosterProps): ReactElement {
  const { t } = useTranslation(['roster', 'traveller', 'terms']);
  const { control } = useFormContext<Typed>();
  const roomType = useField(control, 'roomType');
  return (
    <>
      <TextField
        label={t('fields.name')}
        hint={t('person.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        {...useField(control, 'name')}
      />
      <Field label={t('fields.gender')}>
        <ChoiceChips<Typed['gender']>
          label={t('fields.gender')}
          options={genders.map((value) => ({ value, label: t(`traveller:genders.${value}`) }))}
          {...useField(control, 'gender')}
        />
      </Field>
      <DateField label={t('fields.birthDate')} max={dayOnDevice(Date.now())} {...useField(control, 'birthDate')} />
      <TextField label={t('fields.phone')} inputMode="tel" {...useField(control, 'phone')} />
      {roster.hotels.length > 0 && (
        <Field label={t('fields.roomType')}>
          <ChoiceChips<Typed['roomType']>
            label={t('fields.roomType')}
            options={roomSharings.map((value) => ({ value, label: t(`terms:room.names.${value}`) }))}
            {...roomType}
          />
        </Field>
      )}
      <TextField
        label={t('fields.passportNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...useField(control, 'passportNo')}
      />
      <DateField label={t('fields.passportExpiry')} {...useField(control, 'passportExpiry')} />
    </>
  );
}

/** Adds an office pilgrim or corrects one. Of a booked traveller, only the ministry's details are the agency's to type. */
export function PersonForm({ roster, person, onClose }: RosterSheetProps & { person?: RosterPerson }): ReactElement {
  const { t } = useTranslation('roster');
  const { id, category } = roster.departure;
  const [opened] = useState(person);
  const form = useSchemaForm(officePilgrimForm, opened ?? { name: '', roomType: roster.plan.roomSharing ?? 'quad' });
  const [add, update] = [useApiMutation('addOfficePilgrim'), useApiMutation('updateRosterPerson')];

  async function save(details: z.output<typeof officePilgrimForm>): Promise<void> {
    if (!opened) return add.mutateAsync({ id, ...details }).then(() => toast(t('add.done', { name: details.name })));
    // Only what was edited, so that a colleague's change to another field stays.
    const edited = (opened.order ? ministryFields : officeFields).filter(
      (field) => (details[field] ?? null) !== opened[field],
    );
    await update.mutateAsync({
      id,
      personId: opened.id,
      ...Object.fromEntries(edited.map((field) => [field, details[field] ?? null])),
    });
    toast(t('saved'));
  }

  return (
    <FormSheet
      form={form}
      title={opened?.name ?? t('add.type')}
      submitLabel={t(opened ? 'save' : 'add.save')}
      onSubmit={save}
      onClose={onClose}
    >
      <FormProvider {...form}>
        {opened?.order ? (
          <Text variant="small" tone="muted">
            {t('person.bookedHint')}
          </Text>
        ) : (
          <OfficeFields roster={roster} />
        )}
        {hasVisaDesk(category) && <MinistryFields />}
      </FormProvider>
    </FormSheet>
  );
}
