import type { OwnOffering } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah, offeringStatuses } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingPicture, UnpublishedPhotos } from '@/components/browse/catalog/OfferingPicture';
import { ConsoleList } from '@/components/console/ConsoleList';
import { type Choosable, ItemCard } from '@/components/console/ItemCard';
import { useLinkedChoice } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { Notice, Row, Tag } from '@/components/ui';
import { useOwnOfferings } from '@/hooks/console/partner/use-partner-console';
import { dotted } from '@/lib/figures';
import { NEW_OFFERING, useOfferingDrafts } from '@/stores/offering-drafts';
import { OfferingPane } from './OfferingPane';
import { OfferingStatusTag } from './OfferingSummary';

function OwnOfferingCard({ offering, ...choice }: { offering: OwnOffering } & Choosable): ReactElement {
  const { t } = useTranslation('ownOfferings');
  const { id, title, category, photo, priceIdr, status, openSlots } = offering;
  const unsaved = useOfferingDrafts(({ drafts }) => Boolean(drafts[id]));
  return (
    <ItemCard
      {...choice}
      title={title}
      caption={dotted(formatRupiah(priceIdr), openSlots > 0 && t('openDates', { count: openSlots }))}
      leading={
        <UnpublishedPhotos value={status !== 'published'}>
          <OfferingPicture offeringId={id} category={category} photo={photo} size={sizes.thumbnail} />
        </UnpublishedPhotos>
      }
    >
      <Row wrap gap="xs" paddingY="xxs">
        <OfferingStatusTag {...offering} />
        {openSlots === 0 && status !== 'archived' && <Tag tone="waiting" label={t('noOpenDate')} />}
        {unsaved && <Tag tone="waiting" label={t('unsaved')} />}
      </Row>
    </ItemCard>
  );
}

export function MyOfferings(): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'partner']);
  const [status, setStatus] = useLinkedChoice('show', offeringStatuses);
  const unfinished = useOfferingDrafts(({ drafts }) => Boolean(drafts[NEW_OFFERING]));
  const create = { icon: 'add', label: t('new'), onPress: () => router.push('/partner/offerings/new') } as const;
  const filters = (
    <>
      {unfinished && (
        <Notice
          tone="waiting"
          icon="create"
          body={t('unfinished')}
          action={{ label: t('carryOn'), onPress: create.onPress }}
        />
      )}
      <ViewChips
        withAll
        views={offeringStatuses}
        labelOf={(name) => t(`statuses.${name}`)}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <ConsoleList
      title={t('partner:sections.offerings')}
      detailTitle={t('offering')}
      icon="pricetags"
      action={create}
      query={useOwnOfferings({ status })}
      filters={filters}
      empty={{ ...t('empty', { returnObjects: true }), action: create }}
      renderItem={(offering, choice) => <OwnOfferingCard offering={offering} {...choice} />}
      renderDetail={(id, choose) => <OfferingPane id={id} onCopied={choose} />}
    />
  );
}
