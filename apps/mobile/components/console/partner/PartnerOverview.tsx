import { MAX_COUNTED_ORDERS, type Output, type Partner } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/console/ConsolePage';
import { DepartureCard } from '@/components/console/partner/departures/DepartureCard';
import {
  Card,
  CardList,
  Column,
  EmptyState,
  Grid,
  IconDisc,
  IconText,
  IconTile,
  ListRow,
  Loaded,
  Row,
  Section,
  SkeletonRows,
  Text,
  useLargeText,
  useWide,
} from '@/components/ui';
import { usePartnerOverview } from '@/hooks/console/partner/use-partner-console';
import { formatDay, formatMonthName } from '@/lib/dates';
import { dotted, formatNumber } from '@/lib/figures';
import { sectionIcons, useSectionCounts, type SectionName } from './use-partner-sections';
import { WaitingOrderCard } from './WaitingOrderCard';

interface Part {
  overview: Output<'getPartnerOverview'>;
}

const counted = (orders: number): string => formatNumber(orders) + (orders >= MAX_COUNTED_ORDERS ? '+' : '');

function Company({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation(['partner', 'catalog']);
  return (
    <Card variant="cream" padding="lg">
      <Row gap="md">
        <Column grow gap="xxs">
          <Text variant="title" level={2}>
            {partner.companyName}
          </Text>
          <IconText icon="shield-checkmark" iconTone="good" variant="small" tone="plain">
            {dotted(t('overview.verified'), t(`catalog:categories.${partner.category}`))}
          </IconText>
        </Column>
        {!useLargeText() && <IconDisc icon="briefcase" large />}
      </Row>
    </Card>
  );
}

function Tiles({ overview }: Part): ReactElement {
  const { t } = useTranslation(['partner', 'departures']);
  const { publishedOfferings, draftOfferings, departures, sales } = overview;
  const next = departures.find(({ onSale }) => onSale) ?? departures[0];

  const counts = useSectionCounts();

  function describeNext(): string {
    if (!next) return t('overview.noDates');
    const { daily, startDate, booked, quota } = next;
    if (daily) return t('departures:seasonLine', { quota, count: booked });
    return `${formatDay(startDate)}: ${t('departures:filled', { booked, quota })}`;
  }

  const tiles: [SectionName, string][] = [
    [
      'offerings',
      dotted(
        t('overview.published', { count: publishedOfferings }),
        draftOfferings > 0 && t('overview.drafts', { count: draftOfferings }),
      ),
    ],
    ['orders', t('overview.active', { total: counted(overview.activeOrders) })],
    ['departures', t('overview.rosters')],
    ['quota', describeNext()],
    ['chats', t('overview.chats')],
    sales
      ? ['sales', `${formatMonthName(sales.month)}: ${formatRupiah(sales.netIdr)}`]
      : ['reviews', t('overview.reviews')],
  ];
  return (
    <Grid maxColumns={useWide() ? 3 : 2} minItemWidth={widths.fact}>
      {tiles.map(([name, summary]) => (
        <IconTile
          key={name}
          icon={sectionIcons[name]}
          title={t(`sections.${name}`)}
          subtitle={summary}
          count={counts[name]}
          onPress={() => router.push(`/partner/${name}`)}
        />
      ))}
    </Grid>
  );
}

function Waiting({
  overview: { waiting, waitingOrders, activeOrders, publishedOfferings, draftOfferings },
}: Part): ReactElement {
  const { t } = useTranslation(['partner', 'ownOfferings']);
  // On a phone the tiles must stay in view.
  const shown = useWide() ? waiting : waiting.slice(0, 1);
  if (publishedOfferings + draftOfferings + activeOrders === 0) {
    return (
      <Card variant="outlined" padding="none">
        <EmptyState
          icon="pricetags"
          title={t('overview.begin.title')}
          body={t('overview.begin.body')}
          action={{ icon: 'add', label: t('ownOfferings:new'), onPress: () => router.push('/partner/offerings/new') }}
        />
      </Card>
    );
  }
  const seeAll = {
    label: t('overview.seeAll', { total: counted(waitingOrders) }),
    onPress: () => router.push('/partner/orders?show=paid'),
  };
  return (
    <Section title={t('overview.waiting')} action={waitingOrders > 0 ? seeAll : undefined}>
      {shown.map((order) => (
        <WaitingOrderCard key={order.id} order={order} />
      ))}
      {shown.length === 0 && (
        <CardList>
          <ListRow
            icon="checkmark-done"
            title={t('overview.nothingWaiting')}
            subtitle={t('overview.nothingWaitingHint')}
          />
        </CardList>
      )}
    </Section>
  );
}

function NextDepartures({ overview: { departures } }: Part): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'overview' });
  return (
    <Section
      title={t(departures[0]?.category === 'package' ? 'nextDepartures' : 'nextDates')}
      action={{ label: t('allDates'), onPress: () => router.push('/partner/departures') }}
    >
      {departures.map((departure) => (
        <DepartureCard
          key={departure.id}
          departure={departure}
          onPress={() => router.push(`/partner/departures/${departure.id}`)}
        />
      ))}
    </Section>
  );
}

export function PartnerOverview({ partner }: { partner: Partner }): ReactElement {
  const wide = useWide();
  const query = usePartnerOverview();
  return (
    <ConsolePage query={query}>
      <Company partner={partner} />
      <Loaded query={query} skeleton={<SkeletonRows picture />}>
        {(overview) => (
          <>
            {!wide && <Waiting overview={overview} />}
            <Tiles overview={overview} />
            <Grid minItemWidth={widths.listPane} maxColumns={overview.departures.length > 0 && wide ? 2 : 1} gap="xl">
              {wide && <Waiting overview={overview} />}
              {overview.departures.length > 0 && <NextDepartures overview={overview} />}
            </Grid>
          </>
        )}
      </Loaded>
    </ConsolePage>
  );
}
