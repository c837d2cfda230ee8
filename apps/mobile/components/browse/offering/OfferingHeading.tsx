import type { Offering } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, CardList, Column, IconText, ListRow, Notice, Text } from '@/components/ui';
import { dotted, formatDistance, formatRating } from '@/lib/figures';
import { LicenceLine } from './LicenceLine';

/** What it is, who sells it, and any reason for care. */
export function OfferingHeading({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation(['offering', 'catalog']);
  const { partner, facts, rating, reviewCount, belowReferenceIdr } = offering;
  return (
    <Column>
      <Column gap="xs">
        <Text variant="title" level={2}>
          {offering.title}
        </Text>
        <IconText variant="small" icon={reviewCount > 0 ? 'star' : 'sparkles'} iconTone="star">
          {reviewCount > 0 && <Text variant="label">{formatRating(rating)} </Text>}
          {dotted(
            reviewCount > 0 ? `(${t('reviews.count', { count: reviewCount })})` : t('catalog:unrated'),
            t(`catalog:cities.${offering.city}`),
            offering.category === 'hotel' &&
              offering.distanceMetres !== null &&
              formatDistance(offering.distanceMetres),
            facts.departureCity && t('from', { city: facts.departureCity }),
          )}
        </IconText>
      </Column>
      <CardList>
        <ListRow
          leading={<Avatar name={partner.companyName} />}
          title={partner.companyName}
          subtitle={<LicenceLine partner={partner} detail={partner.licenseNo} />}
          onPress={() => router.push(`/partners/${partner.id}`)}
        />
      </CardList>
      {belowReferenceIdr !== null && (
        <Notice
          tone="waiting"
          icon="warning"
          title={t('caution.title')}
          body={t('caution.body', { price: formatRupiah(belowReferenceIdr) })}
        />
      )}
    </Column>
  );
}
