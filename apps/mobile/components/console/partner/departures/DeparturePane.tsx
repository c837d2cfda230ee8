import { router } from 'expo-router';
import type { DepartureDetail, ManifestOrder } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { MAX_PAGE_SIZE, XLSX } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ManifestCard } from '@/components/order/orders/ManifestCard';
import {
  CardList,
  ChoiceChips,
  Column,
  goBack,
  ListRow,
  Loaded,
  PagedList,
  Section,
  Skeleton,
  SkeletonRows,
} from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { useDeparture } from '@/hooks/console/partner/use-partner-console';
import { useManifest } from '@/hooks/order/use-orders';
import { formatDate } from '@/lib/dates';
import { describeQuantity } from '@/lib/order/order-words';
import { Announcements } from './Announcements';
import { DepartureSteps } from './DepartureSteps';
import { SeasonCalendar } from './SeasonCalendar';
import { SeatsPanel } from './SeatsPanel';

function withUnverifiedDocuments(booked: ManifestOrder[]): ManifestOrder[] {
  return booked
    .map((order) => ({
      ...order,
      travellers: order.travellers.filter(({ documents }) => documents.some(({ state }) => state !== 'verified')),
    }))
    .filter(({ travellers }) => travellers.length > 0);
}

const headcount = (booked: ManifestOrder[]): number => booked.flatMap(({ travellers }) => travellers).length;

function ManifestHeading({
  departure: { id, title, startDate, activeOrders },
}: {
  departure: DepartureDetail;
}): ReactElement {
  const { t } = useTranslation('manifest');
  const saving = useSaveFile();
  if (activeOrders === 0) return <Section title={t('title')} />;
  const download = (): void =>
    saving.mutate({
      title: `${t('title')} ${title} ${formatDate(startDate)}`,
      mediaType: XLSX,
      download: (api) => api.getManifest({ id }),
    });
  return (
    <Section
      title={t('title')}
      hint={t('hint')}
      action={{ icon: 'download-outline', label: t('download'), busy: saving.isPending, onPress: download }}
    />
  );
}

/** One departure: its seats, its announcements and its manifest, over the steps that all its orders can take. */
export function DeparturePane({
  id,
  onDeleted = () => goBack('/partner/quota'),
}: {
  id: string;
  onDeleted?: () => void;
}): ReactElement {
  const { t } = useTranslation(['manifest', 'roster']);
  const query = useDeparture(id);
  const manifest = useManifest({ id, limit: MAX_PAGE_SIZE });
  const [narrowed, setNarrowed] = useState(false);
  const booked = manifest.data?.items ?? [];
  // A count of only the pages read so far would mislead.
  const unverified = manifest.hasNextPage ? [] : withUnverifiedDocuments(booked);
  const data = narrowed && unverified.length > 0 ? { items: unverified } : manifest.data;
  const skeleton = (
    <Column padding="lg" gap="lg">
      <Skeleton height={sizes.map} radius="banner" />
      <SkeletonRows />
    </Column>
  );
  return (
    <Loaded query={query} skeleton={skeleton}>
      {(departure) => (
        <>
          <PagedList
            query={{ ...manifest, data, refetch: () => Promise.all([query.refetch(), manifest.refetch()]) }}
            header={
              <Column gap="xl">
                <SeatsPanel departure={departure} onDeleted={onDeleted} />
                {departure.daily && <SeasonCalendar departure={departure} />}
                {!departure.daily && (
                  <CardList variant="outlined">
                    <ListRow
                      icon="airplane"
                      title={t('roster:open')}
                      subtitle={t('roster:openHint')}
                      onPress={() => router.push(`/partner/departures/${id}`)}
                    />
                  </CardList>
                )}
                <Announcements departure={departure} />
                <ManifestHeading departure={departure} />
                {unverified.length > 0 && (
                  <ChoiceChips
                    label={t('who')}
                    options={[
                      { value: false, label: t('everyone', { count: headcount(booked) }) },
                      { value: true, label: t('unverified', { count: headcount(unverified) }) },
                    ]}
                    value={narrowed}
                    onChange={setNarrowed}
                  />
                )}
              </Column>
            }
            empty={
              <CardList>
                <ListRow icon="people" title={t('empty')} subtitle={t('emptyHint')} />
              </CardList>
            }
            renderItem={(order) => (
              <ManifestCard order={order} quantity={describeQuantity({ ...order, unit: departure.unit })} />
            )}
          />
          <DepartureSteps pinned departure={departure} />
        </>
      )}
    </Loaded>
  );
}
