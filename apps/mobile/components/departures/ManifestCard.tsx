import type { ManifestOrder, ManifestState, ManifestTraveller } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '@/components/orders/StatusTag';
import { CardList, Column, ListRow, Row, type Signal, Tag, Text } from '@/components/ui';
import { countryName } from '@/lib/countries';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';

const tones: Record<ManifestState, Signal> = {
  verified: 'good',
  uploaded: 'waiting',
  rejected: 'wrong',
  missing: 'wrong',
  expires_too_soon: 'wrong',
};

export function TravellerRow({ traveller }: { traveller: ManifestTraveller }): ReactElement {
  const { t } = useTranslation(['departures', 'catalog']);
  const { name, gender, birthDate, nationality, passportNo, passportExpiry, documents } = traveller;
  const open = documents.filter(({ state }) => state !== 'verified');
  const details = [
    dotted(
      gender && t(`manifest.${gender}`),
      birthDate && t('manifest.born', { date: formatDate(birthDate) }),
      countryName(nationality),
    ),
    passportExpiry &&
      dotted(
        t('manifest.passport', { number: passportNo ?? '' }).trim(),
        t('manifest.expires', { date: formatDate(passportExpiry) }),
      ),
  ];
  return (
    <Column gap="xs" paddingY="md">
      <Row wrap justify="between" gap="xs">
        <Text variant="label" selectable>
          {name}
        </Text>
        <Row wrap shrink gap="xs">
          {open.map(({ type, state }) => (
            <Tag
              key={type}
              tone={tones[state]}
              label={t(`manifest.states.${state}`, { document: t(`catalog:documents.${type}`) })}
            />
          ))}
          {documents.length > 0 && open.length === 0 && <Tag tone="good" label={t('manifest.allVerified')} />}
        </Row>
      </Row>
      <Text variant="caption" tone="muted" selectable>
        {details.filter(Boolean).join('\n')}
      </Text>
    </Column>
  );
}

/** The travellers of one order. */
export function ManifestCard({ order, quantity }: { order: ManifestOrder; quantity: string }): ReactElement {
  return (
    <CardList>
      <ListRow
        title={order.code}
        subtitle={dotted(quantity, order.notes)}
        trailing={<StatusTag order={order} />}
        onPress={() => router.push(`/partner/orders?id=${order.id}`)}
      />
      {order.travellers.map((traveller) => (
        <TravellerRow key={traveller.id} traveller={traveller} />
      ))}
    </CardList>
  );
}
