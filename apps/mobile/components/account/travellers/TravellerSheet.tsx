import { type Traveller, travellerDetails } from '@sesafar/contract';
import { genders, identityChanged, isOneWordName } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChoiceChips, DateField, Field, FormSheet, SelectField, Text, TextField, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useIsBooker, useUser } from '@/hooks/use-session';
import { countryOptions, HOME_COUNTRY } from '@/lib/account/countries';
import { dayOnDevice } from '@/lib/device-zone';
import { ChangeWarning } from './ChangeWarning';

const commonKinships = [
  ['mother', 'female'],
  ['father', 'male'],
  ['wife', 'female'],
  ['husband', 'male'],
  ['child', null],
] as const;

interface TravellerSheetProps {
  /** The one to edit, who may be the user. Without it, a new one is added to the user's care. */
  traveller?: Traveller;
  onSaved?: (traveller: Traveller) => void;
  onClose: () => void;
}

/** It shows for as long as it is mounted. */
export function TravellerSheet({ traveller, onSaved, onClose }: TravellerSheetProps): ReactElement {
  const { t } = useTranslation('traveller');
  const isSelf = useUser()?.id === traveller?.id;
  const [countries] = useState(countryOptions);
  const form = useSchemaForm(
    travellerDetails,
    traveller ?? { name: '', kinship: '', gender: null, birthDate: null, nationality: HOME_COUNTRY },
  );
  const name = useField(form.control, 'name');
  const kinship = useField(form.control, 'kinship');
  const gender = useField(form.control, 'gender');
  const birthDate = useField(form.control, 'birthDate');
  const books = useIsBooker();
  const typed = { name: name.value, gender: gender.value ?? null, birthDate: birthDate.value ?? null };
  const nationality = useField(form.control, 'nationality');
  const add = useApiMutation('addTraveller');
  const update = useApiMutation('updateTraveller');
  const kinships = commonKinships.map(([key, implied]) => ({ value: t(`kinships.${key}`), implied }));
  function chooseKinship(chosen: string): void {
    kinship.onChange(chosen);
    const implied = kinships.find(({ value }) => value === chosen)?.implied;
    if (implied) gender.onChange(implied);
  }

  const save = (details: z.output<typeof travellerDetails>): Promise<void> =>
    (traveller ? update.mutateAsync({ ...details, id: traveller.id }) : add.mutateAsync(details)).then(onSaved);

  return (
    <FormSheet
      form={form}
      title={t(traveller ? 'edit' : 'add')}
      submitLabel={t('save')}
      onSubmit={save}
      onClose={onClose}
    >
      {!traveller && (
        <Text variant="small" tone="muted">
          {t('intro')}
        </Text>
      )}
      <TextField
        label={t('name')}
        hint={t(isOneWordName(name.value) ? 'oneWord' : 'nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        {...name}
      />
      {!isSelf && (
        <>
          <TextField label={t('kinship')} {...kinship} />
          <ChoiceChips
            scroll
            label={t('commonKinships')}
            options={kinships.map(({ value }) => ({ value, label: value }))}
            value={kinship.value}
            onChange={chooseKinship}
          />
        </>
      )}
      <Field label={t('gender')}>
        <ChoiceChips
          label={t('gender')}
          options={genders.map((value) => ({ value, label: t(`genders.${value}`) }))}
          value={gender.value}
          onChange={gender.onChange}
        />
      </Field>
      <DateField label={t('birthDate')} max={dayOnDevice(Date.now())} {...birthDate} />
      <SelectField
        label={t('nationality')}
        options={countries}
        value={nationality.value}
        onChange={nationality.onChange}
      />
      {books && traveller && identityChanged(traveller, typed) && <ChangeWarning travellerId={traveller.id} />}
    </FormSheet>
  );
}
