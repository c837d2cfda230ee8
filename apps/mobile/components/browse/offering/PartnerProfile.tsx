import type { PartnerPage } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Fact, Grid, Row, Text } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatNumber, formatRating } from '@/lib/figures';
import { LicenceLine } from './LicenceLine';

export function PartnerProfile({ partner }: { partner: PartnerPage }): ReactElement {
  const { t } = useTranslation(['trust', 'catalog', 'offering']);
  const { reviewCount, verifiedAt } = partner;
  return (
    <Column>
      <Card variant="cream" padding="lg" gap="md">
        <Row gap="md">
          <Avatar large name={partner.companyName} />
          <Column grow gap="xs">
            <Text variant="title" level={2}>
              {partner.companyName}
            </Text>
            <LicenceLine partner={partner} detail={t(`catalog:categories.${partner.category}`)} />
          </Column>
        </Row>
        {partner.about ? <Text variant="small">{partner.about}</Text> : null}
      </Card>
      <Card>
        <Grid minItemWidth={widths.fact} maxColumns={4}>
          <Fact label={t('licenceNo')} value={partner.licenseNo} />
          {verifiedAt && <Fact label={t('checkedOn')} value={formatDate(verifiedAt)} />}
          <Fact label={t('completedOrders')} value={formatNumber(partner.completedOrders)} />
          {reviewCount > 0 ? (
            <Fact
              label={t('offering:reviews.count', { count: reviewCount })}
              value={t('catalog:rated', { rating: formatRating(partner.rating) })}
            />
          ) : (
            <Fact label={t('rating')} value={t('catalog:unrated')} />
          )}
        </Grid>
      </Card>
    </Column>
  );
}
