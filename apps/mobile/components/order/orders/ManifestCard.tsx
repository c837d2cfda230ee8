import type { ManifestOrder, ManifestState, ManifestTraveller } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatPhone, formatRupiah } from '@sesafar/rules';
import { CardList, Column, Fact, ListRow, Row, type Signal, Tag, Text, useEnlargement } from '@/components/ui';
import { countryName } from '@/lib/account/countries';
import { formatClock, formatDate, formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { StatusTag } from './StatusTag';

const tones: Record<ManifestState, Signal> = {
  verified: 'good',
  uploaded: 'waiting',
  rejected: 'wrong',
  missing: 'wrong',
  expires_too_soon: 'wrong',
};

export function DocumentTags({ traveller: { documents, changedTo } }: { traveller: ManifestTraveller }): ReactElement {
  const { t } = useTranslation(['manifest', 'catalog']);
  const open = documents.filter(({ state }) => state !== 'verified');
  return (
    <Row wrap shrink gap="xs">
      {changedTo && <Tag tone="wrong" label={t('changed')} />}
      {open.map(({ type, state }) => (
        <Tag
          key={type}
          tone={tones[state]}
          label={t(`states.${state}`, { document: t(`catalog:documents.${type}`) })}
        />
      ))}
      {documents.length > 0 && open.length === 0 && <Tag tone="good" label={t('allVerified')} />}
    </Row>
  );
}

/** With `inColumns`, a whole departure's names, passports and documents can each be read straight down. */
export function TravellerRow({
  traveller,
  inColumns,
}: {
  traveller: ManifestTraveller;
  inColumns?: boolean;
}): ReactElement {
  const { t } = useTranslation('manifest');
  const { name, gender, birthDate, nationality, passportNo, passportExpiry } = traveller;
  const person = dotted(
    gender && t(gender),
    birthDate && t('born', { date: formatDate(birthDate) }),
    countryName(nationality),
  );
  const passport = passportExpiry
    ? {
        value: t('passport', { number: passportNo ?? '' }).trim(),
        label: t('expires', { date: formatDate(passportExpiry) }),
      }
    : undefined;

  if (inColumns) {
    return (
      <Row gap="md" paddingY="sm">
        <Column grow>
          <Fact value={name} label={person} />
        </Column>
        <Column style={styles.column}>{passport && <Fact {...passport} />}</Column>
        <Column align="end" style={styles.column}>
          <DocumentTags traveller={traveller} />
        </Column>
      </Row>
    );
  }
  return (
    <Column gap="xs" paddingY="md">
      <Row wrap justify="between" gap="xs">
        <Text variant="label" selectable>
          {name}
        </Text>
        <DocumentTags traveller={traveller} />
      </Row>
      <Text variant="caption" tone="muted" selectable>
        {passport ? `${person}\n${dotted(passport.value, passport.label)}` : person}
      </Text>
    </Column>
  );
}

/** The travellers of one order. */
export function ManifestCard({ order, quantity }: { order: ManifestOrder; quantity: string }): ReactElement {
  const { t } = useTranslation(['manifest', 'orders']);
  const { daily, startDate, endDate, meeting, room, balanceIdr } = order;
  const booked = dotted(
    quantity,
    room && t(`orders:rooms.${room}`),
    balanceIdr > 0 && t('owes', { amount: formatRupiah(balanceIdr) }),
  );
  const where = dotted(
    meeting?.time && formatClock(meeting.time),
    meeting?.place,
    meeting?.flightNo,
    meeting?.phone && formatPhone(meeting.phone),
  );
  const inColumns = useWindowDimensions().width >= widths.content * useEnlargement();
  return (
    <CardList>
      <ListRow
        title={dotted(daily && formatDateRange(startDate, endDate), order.code)}
        subtitle={[dotted(booked, order.notes), where].filter(Boolean).join('\n')}
        trailing={<StatusTag order={order} />}
        onPress={() => router.push(`/partner/orders?id=${order.id}`)}
      />
      {order.travellers.map((traveller) => (
        <TravellerRow key={traveller.id} traveller={traveller} inColumns={inColumns} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({ column: { width: '27%' } });
