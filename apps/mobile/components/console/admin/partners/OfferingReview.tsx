import type { ModeratedOffering } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailPane } from '@/components/console/DetailPane';
import { OfferingSummary } from '@/components/console/partner/offerings/OfferingSummary';
import { CardList, ConfirmButton, ListRow, Loaded, Notice, ReasonButton, Row, Text } from '@/components/ui';
import { useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useApiMutation } from '@/hooks/use-api';

function Decisions({
  offering: { id, priceIdr, flagged, takedownReason },
}: {
  offering: ModeratedOffering;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const takeDown = useApiMutation('takeDownOffering');
  const allow = useApiMutation('allowOffering');
  const accept = useApiMutation('acceptOfferingPrice');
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
  const { t } = useTranslation('moderation');
  const { id, status, priceIdr, belowReferenceIdr, flagged, takedownReason } = offering;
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
      <OfferingSummary offering={offering}>
        {offering.description ? <Text variant="small">{offering.description}</Text> : null}
      </OfferingSummary>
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
