import type { User } from '@sesafar/contract';
import { isOneWordName } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TravellerSheet } from '@/components/account/travellers/TravellerSheet';
import { CardList, FactRow, IconText, Section } from '@/components/ui';
import { countryOptions } from '@/lib/account/countries';
import { formatDate } from '@/lib/dates';
import { whenOnline } from '@/lib/when-online';

export function PersonalDetails({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'traveller']);
  const [editing, setEditing] = useState(false);
  const facts = [
    [t('traveller:name'), user.name],
    [t('traveller:gender'), user.gender && t(`traveller:genders.${user.gender}`)],
    [t('traveller:birthDate'), user.birthDate && formatDate(user.birthDate)],
    [t('traveller:nationality'), countryOptions().find(({ value }) => value === user.nationality)?.label],
  ] as const;

  return (
    <Section
      title={t('details')}
      action={{
        icon: 'create-outline',
        label: t('edit'),
        accessibilityLabel: t('traveller:edit'),
        onPress: whenOnline(() => setEditing(true)),
      }}
    >
      <CardList>
        {facts.map(([label, value]) => (
          <FactRow key={label} label={label} value={value ?? t('notGiven')} tone={value ? 'plain' : 'muted'} />
        ))}
      </CardList>
      {isOneWordName(user.name) && <IconText icon="bulb">{t('traveller:oneWord')}</IconText>}
      {editing && <TravellerSheet traveller={{ ...user, kinship: '' }} onClose={() => setEditing(false)} />}
    </Section>
  );
}
