import { type ModeratedReview, reviewViews } from '@sesafar/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stars } from '@/components/browse/catalog/Rating';
import { ReviewCard } from '@/components/browse/offering/Reviews';
import { NarrowedTo, openAccount } from '@/components/console/admin/AccountLinks';
import { ConsoleList } from '@/components/console/ConsoleList';
import { DetailPane } from '@/components/console/DetailPane';
import { ItemCard } from '@/components/console/ItemCard';
import { useLinkedChoice } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { CardList, ConfirmButton, ListRow, Loaded, Notice, ReasonButton, Row, Tag, Text } from '@/components/ui';
import { useAdminList, useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useApiMutation } from '@/hooks/use-api';

function Decision({ review: { id, hidden } }: { review: ModeratedReview }): ReactElement {
  const { t } = useTranslation(['moderation', 'admin']);
  const [hide, restore] = [useApiMutation('hideReview'), useApiMutation('restoreReview')];
  return (
    <Row>
      {hidden ? (
        <ConfirmButton {...t('unhide', { returnObjects: true })} onConfirm={() => restore.mutateAsync({ id })} />
      ) : (
        <ReasonButton
          {...t('hide', { returnObjects: true })}
          label={t('admin:internalNote')}
          onConfirm={(note) => hide.mutateAsync({ id, note })}
        />
      )}
    </Row>
  );
}

function ReviewPane({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['moderation', 'allOrders']);
  const query = useAdminRecord('getModeratedReview', id);
  return (
    <DetailPane onRefresh={query.refetch} footer={query.data && <Decision review={query.data} />}>
      <Loaded query={query}>
        {(review) => (
          <>
            {review.hidden && <Notice icon="eye-off" title={t('reviews.views.hidden')} />}
            <ReviewCard review={review} withOffering />
            <CardList>
              <ListRow
                icon="receipt"
                title={t('reviews.order')}
                onPress={() => router.push(`/admin/orders?id=${review.orderId}`)}
              />
              <ListRow icon="person" title={t('allOrders:pilgrim')} onPress={() => openAccount(review.userId)} />
            </CardList>
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}

export function Reviews({ title, tabs }: { title: string; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation(['moderation', 'admin']);
  const { partner } = useLocalSearchParams<{ partner?: string }>();
  const [view, setView] = useLinkedChoice('show', reviewViews);
  const filters = (
    <>
      {tabs}
      <ViewChips
        withAll
        views={reviewViews}
        labelOf={(name) => t(`reviews.views.${name}`)}
        value={view}
        onChange={setView}
      />
      <NarrowedTo partner={partner} />
    </>
  );
  return (
    <ConsoleList
      title={title}
      detailTitle={t('reviews.one')}
      icon="star"
      query={useAdminList('listModeratedReviews', { view, partnerId: partner })}
      filters={filters}
      empty={t('reviews.empty', { returnObjects: true })}
      renderItem={({ authorName, offeringTitle, stars, text, hidden }, choice) => (
        <ItemCard {...choice} title={authorName || t('admin:deletedAccount')} caption={offeringTitle}>
          <Row justify="between">
            <Stars rating={stars} />
            {hidden && <Tag tone="wrong" label={t('reviews.views.hidden')} />}
          </Row>
          {text ? (
            <Text variant="small" numberOfLines={2}>
              {text}
            </Text>
          ) : null}
        </ItemCard>
      )}
      renderDetail={(id) => <ReviewPane id={id} />}
    />
  );
}
