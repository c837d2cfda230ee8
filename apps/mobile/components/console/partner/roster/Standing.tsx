import { lackedDocuments, type RosterPerson } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VisaTag } from '@/components/order/arrangements/VisaTag';
import { Icon, Row, Tag, Text } from '@/components/ui';

interface OfPerson {
  person: RosterPerson;
}

function Clip({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name="attach" size="sm" />
    </View>
  );
}

export function Passport({ person: { passport, passportNo, copies } }: OfPerson): ReactElement | null {
  const { t } = useTranslation('roster');
  if (passport === 'not_asked') return null;
  return (
    <Row shrink gap="xxs">
      {passport === 'valid' || passport === 'no_expiry' ? (
        <Text variant="small">{passportNo ?? t('passport.valid')}</Text>
      ) : (
        <Tag tone={passport === 'missing' ? 'waiting' : 'wrong'} label={t(`passport.${passport}`)} />
      )}
      {copies.includes('passport') && <Clip label={t('copySent')} />}
    </Row>
  );
}

/** The whole order's, since a balance is not split among its travellers. */
export function Balance({ person: { order } }: OfPerson): ReactElement | null {
  const { t } = useTranslation('roster');
  if (!order) return null;
  if (order.balanceIdr === 0) return <Text variant="small">{t('paid')}</Text>;
  const amount = formatRupiah(order.balanceIdr);
  return <Tag tone={order.overdue ? 'wrong' : 'waiting'} label={t(order.overdue ? 'late' : 'due', { amount })} />;
}

export function Visa({ person: { visaState, visaFile }, bare }: OfPerson & { bare?: boolean }): ReactElement {
  const { t } = useTranslation('roster');
  return (
    <Row shrink gap="xxs">
      <VisaTag bare={bare} state={visaState} />
      {visaFile && <Clip label={t('visa.attached')} />}
    </Row>
  );
}

/** What is missing that no column shows. */
export function Lacking({ person }: OfPerson): ReactElement | null {
  const { t } = useTranslation(['roster', 'catalog']);
  const lacking = [
    ...lackedDocuments(person).flatMap((type) =>
      type === 'passport' ? [] : t(`catalog:documents.${type}`).toLowerCase(),
    ),
    ...(person.passport === 'no_expiry' ? [t('lacking.expiry')] : []),
    ...(person.missingDetails.length > 0 ? [t('lacking.details')] : []),
  ];
  if (lacking.length === 0) return null;
  return (
    <Text variant="caption" tone="waiting">
      {t('lacking.line', { what: lacking.join(', ') })}
    </Text>
  );
}
