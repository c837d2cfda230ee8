import { type ModeratedReview, reviewViews } from '@sesafar/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkedChoice } from '@/components/console/use-filters';
import { ReviewCard } from '@/components/offering/Reviews';
import { Button, ChoiceChips, EmptyState, Row, Tag } from '@/components/ui';
import { useAdminChange, useAdminList } from '@/hooks/use-admin';
import { NarrowedTo } from '../AccountLinks';
import { ConfirmButton, ReasonButton } from '../DecisionButtons';
import { ListPage } from '../ListPage';

function Review({ review }: { review: ModeratedReview }): ReactElement {
  const { t } = useTranslation(['moderation', 'admin']);
  const [hide, restore] = [useAdminChange('hideReview'), useAdminChange('restoreReview')];
  const { id, hidden, orderId } = review;
  return (
    <ReviewCard review={review} withOffering>
      <Row wrap gap="md" justify="end">
        {hidden && <Tag tone="wrong" icon="eye-off" label={t('reviews.views.hidden')} />}
        <Button
          small
          variant="outline"
          label={t('reviews.order')}
          onPress={() => router.push(`/admin/orders?id=${orderId}`)}
        />
        {hidden ? (
          <ConfirmButton
            small
            {...t('unhide', { returnObjects: true })}
            onConfirm={() => restore.mutateAsync({ id })}
          />
        ) : (
          <ReasonButton
            small
            {...t('hide', { returnObjects: true })}
            label={t('admin:internalNote')}
            onConfirm={(note) => hide.mutateAsync({ id, note })}
          />
        )}
      </Row>
    </ReviewCard>
  );
}

export function Reviews({ title, tabs }: { title: string; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation(['moderation', 'admin']);
  const { partner } = useLocalSearchParams<{ partner?: string }>();
  const [view, setView] = useLinkedChoice('show', reviewViews);
  const filters = (
    <>
      {tabs}
      <ChoiceChips
        label={t('admin:show')}
        options={[
          { value: undefined, label: t('admin:all') },
          ...reviewViews.map((value) => ({ value, label: t(`reviews.views.${value}`) })),
        ]}
        value={view}
        onChange={setView}
      />
      <NarrowedTo partner={partner} />
    </>
  );
  return (
    <ListPage
      title={title}
      query={useAdminList('listModeratedReviews', { view, partnerId: partner })}
      filters={filters}
      empty={<EmptyState icon="star" {...t('reviews.empty', { returnObjects: true })} />}
      renderItem={(review) => <Review key={review.id} review={review} />}
    />
  );
}
