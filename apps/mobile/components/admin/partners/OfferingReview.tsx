import type { ModeratedOffering } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingPicture } from '@/components/catalog/OfferingPicture';
import { DetailPane } from '@/components/console/ConsoleSplit';
import { OfferingStatusTag } from '@/components/listing/OfferingPane';
import { Card, CardList, Column, ListRow, Loaded, Notice, Row, Text } from '@/components/ui';
import { useAdminChange, useAdminRecord } from '@/hooks/use-admin';
import { ConfirmButton, ReasonButton } from '../DecisionButtons';

function Decisions({
  offering: { id, priceIdr, flagged, takedownReason },
}: {
  offering: ModeratedOffering;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const takeDown = useAdminChange('takeDownOffering');
  const allow = useAdminChange('allowOffering');
  const accept = useAdminChange('acceptOfferingPrice');
  return (
    <Row wrap gap="md">
      {takedownReason ? (
        <ConfirmButton {...t('allow', { returnObjects: true })} onConfirm={() => allow.mutateAsync({ id })} />
      ) : (
        <ReasonButton
          {...t('takeDown', { returnObjects: true })}
          onConfirm={(note) => takeDown.mutateAsync({ id, note })}
        />
      )}
      {flagged && (
        <ConfirmButton
          {...t('acceptPrice', { returnObjects: true })}
          variant="outline"
          onConfirm={() => accept.mutateAsync({ id, priceIdr })}
        />
      )}
    </Row>
  );
}

function Listing({ offering }: { offering: ModeratedOffering }): ReactElement {
  const { t } = useTranslation(['moderation', 'catalog']);
  const { id, category, photos, status, priceIdr, belowReferenceIdr, flagged, takedownReason } = offering;
  return (
    <>
      {takedownReason ? <Notice tone="wrong" title={t('offerings.views.taken_down')} body={takedownReason} /> : null}
      {belowReferenceIdr && status === 'published' ? (
        <Notice
          tone={flagged ? 'waiting' : 'neutral'}
          icon="flag"
          title={t('offerings.cheap', { amount: formatRupiah(belowReferenceIdr - priceIdr) })}
          body={t(flagged ? 'offerings.cheapHint' : 'offerings.cheapAccepted')}
        />
      ) : null}
      <Card variant="outlined" padding="none" gap="none">
        <OfferingPicture
          offeringId={id}
          category={category}
          photo={photos[0]}
          quality="full"
          height={sizes.hero}
          radius="none"
        />
        <Column padding="lg" gap="sm">
          <Text variant="heading" level={2}>
            {offering.title}
          </Text>
          <Row wrap justify="between">
            <Text variant="price">{`${formatRupiah(priceIdr)} ${t(`catalog:perUnit.${offering.unit}`)}`}</Text>
            <OfferingStatusTag status={status} takedownReason={takedownReason} />
          </Row>
          {offering.description ? <Text variant="small">{offering.description}</Text> : null}
        </Column>
      </Card>
      <CardList>
        <ListRow icon="eye" title={t('offerings.open')} onPress={() => router.push(`/offerings/${id}`)} />
        <ListRow
          icon="briefcase"
          title={offering.partnerName}
          onPress={() => router.push(`/admin/partners?id=${offering.partnerId}`)}
        />
      </CardList>
    </>
  );
}

export function OfferingReview({ id }: { id: string }): ReactElement {
  const query = useAdminRecord('getModeratedOffering', id);
  return (
    <DetailPane onRefresh={query.refetch} footer={query.data && <Decisions offering={query.data} />}>
      <Loaded query={query}>{(offering) => <Listing offering={offering} />}</Loaded>
    </DetailPane>
  );
}
