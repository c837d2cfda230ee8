import type { OwnOffering } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah, offeringStatuses } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingPicture, UnpublishedPhotos } from '@/components/catalog/OfferingPicture';
import { ConsoleSplit } from '@/components/console/ConsoleSplit';
import { useChosen } from '@/components/console/use-chosen';
import { usePartnerSections } from '@/components/partner/use-partner-sections';
import {
  Card,
  ChoiceChips,
  Column,
  EmptyState,
  Notice,
  PagedList,
  Row,
  SkeletonRows,
  Tag,
  Text,
  useLargeText,
} from '@/components/ui';
import { useOwnOfferings } from '@/hooks/use-partner-console';
import { dotted } from '@/lib/figures';
import { NEW_OFFERING, useOfferingDrafts } from '@/stores/offering-drafts';
import { OfferingPane, OfferingStatusTag } from './OfferingPane';

function OwnOfferingCard({
  offering,
  chosen,
  onPress,
}: {
  offering: OwnOffering;
  chosen: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('listing');
  const { id, title, category, photo, priceIdr, status, openSlots } = offering;
  const unsaved = useOfferingDrafts(({ drafts }) => Boolean(drafts[id]));
  return (
    <Card variant={chosen ? 'chosen' : 'hairline'} aria-current={chosen} onPress={onPress}>
      <Row gap="md">
        {!useLargeText() && (
          <UnpublishedPhotos value={status !== 'published'}>
            <OfferingPicture offeringId={id} category={category} photo={photo} size={sizes.thumbnail} />
          </UnpublishedPhotos>
        )}
        <Column grow gap="xs">
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="muted">
            {dotted(formatRupiah(priceIdr), openSlots > 0 && t('openDates', { count: openSlots }))}
          </Text>
          <Row wrap gap="xs">
            <OfferingStatusTag {...offering} />
            {openSlots === 0 && status !== 'archived' && <Tag tone="waiting" label={t('noOpenDate')} />}
            {unsaved && <Tag tone="waiting" label={t('unsaved')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function MyOfferings(): ReactElement {
  const { t } = useTranslation(['listing', 'partner']);
  const { show } = useLocalSearchParams<{ show?: string }>();
  const status = offeringStatuses.find((name) => name === show);
  const [id, choose] = useChosen();
  const offerings = useOwnOfferings({ status });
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
      <ChoiceChips
        label={t('status')}
        options={[
          { value: undefined, label: t('all') },
          ...offeringStatuses.map((value) => ({ value, label: t(`statuses.${value}`) })),
        ]}
        value={status}
        onChange={(chosen) => router.setParams({ show: chosen })}
      />
    </>
  );
  return (
    <ConsoleSplit
      sections={usePartnerSections()}
      title={t('partner:sections.offerings')}
      action={create}
      query={offerings}
      list={
        <PagedList
          query={offerings}
          header={filters}
          skeleton={<SkeletonRows picture />}
          empty={
            <EmptyState icon="pricetags-outline" title={t('empty.title')} body={t('empty.body')} action={create} />
          }
          renderItem={(offering) => (
            <OwnOfferingCard offering={offering} chosen={offering.id === id} onPress={() => choose(offering.id)} />
          )}
        />
      }
      detail={id && <OfferingPane key={id} id={id} onCopied={choose} />}
      detailTitle={t('offering')}
      placeholder={<EmptyState icon="pricetags" title={t('choose.title')} body={t('choose.body')} />}
    />
  );
}
