import type { SalesMonth } from '@sesafar/contract';
import { sizes, widths } from '@sesafar/design-tokens';
import { formatRupiah, monthsLater, XLSX } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  BarChart,
  Card,
  CardList,
  Column,
  Fact,
  FactRow,
  Grid,
  Icon,
  IconButton,
  IconText,
  ListRow,
  Loaded,
  Row,
  Section,
  Skeleton,
  SkeletonRows,
  Spinner,
  Text,
  useWide,
} from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { useSales } from '@/hooks/console/partner/use-partner-console';
import { formatMonth, formatMonthName } from '@/lib/dates';
import { dotted, formatNumber } from '@/lib/figures';
import { MoneyPage } from './money/MoneyPage';

/** Six bars leave each a thumb's width on a small phone. */
const MONTHS_SHOWN = 6;

function describePeriod(until: string, months: number): string {
  return [...new Set([monthsLater(until, 1 - months), until])].map(formatMonth).join(' – ');
}

function StatementRow({ until, months }: { until: string; months: number }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'sales' });
  const saving = useSaveFile();
  const period = describePeriod(until, months);
  return (
    <ListRow
      icon="grid"
      title={t('download', { period })}
      subtitle={t('downloadHint')}
      chevron={false}
      trailing={saving.isPending ? <Spinner /> : <Icon name="download-outline" />}
      disabled={saving.isPending}
      onPress={() =>
        saving.mutate({
          title: `${t('statement')} ${period}`,
          mediaType: XLSX,
          download: (api) => api.getSalesStatement({ until, months }),
        })
      }
    />
  );
}

function MonthBanner({ sales }: { sales: SalesMonth }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'sales' });
  return (
    <Banner
      icon="stats-chart"
      eyebrow={t('netOf', { month: formatMonth(sales.month) })}
      title={formatRupiah(sales.netIdr)}
    >
      <Grid minItemWidth={widths.fact} maxColumns={3}>
        <Fact label={t('paid')} value={formatRupiah(sales.paidIdr)} />
        <Fact label={t('refunded')} value={formatRupiah(sales.refundedIdr)} />
        {useWide() && <Fact label={t('orders')} value={formatNumber(sales.orders)} />}
      </Grid>
    </Banner>
  );
}

function MonthList({ months }: { months: SalesMonth[] }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'sales' });
  return (
    <Section title={t('chart')}>
      <CardList>
        {[...months].reverse().map(({ month, orders, refundedIdr, netIdr }) => (
          <ListRow
            key={month}
            title={formatMonth(month)}
            subtitle={dotted(
              t('orderCount', { count: orders }),
              refundedIdr > 0 && t('refundedAmount', { amount: formatRupiah(refundedIdr) }),
            )}
            trailing={<Text variant="label">{formatRupiah(netIdr)}</Text>}
          />
        ))}
        <FactRow label={t('total')} value={formatRupiah(months.reduce((sum, { netIdr }) => sum + netIdr, 0))} />
      </CardList>
    </Section>
  );
}

export function Sales(): ReactElement {
  const { t } = useTranslation('partner');
  const wide = useWide();
  /** The last month of each page that was turned back to. */
  const [pages, setPages] = useState<string[]>([]);
  const [chosenMonth, setChosenMonth] = useState<string>();
  const query = useSales({ until: pages.at(-1), months: MONTHS_SHOWN });
  const skeleton = (
    <>
      <Skeleton height={sizes.hero} radius="banner" />
      <Skeleton height={sizes.map} radius="control" />
      <SkeletonRows count={2} />
    </>
  );
  return (
    <MoneyPage part="sales" query={query}>
      <Loaded query={query} skeleton={skeleton}>
        {({ months, firstMonth }) => {
          const last = months.at(-1);
          if (!last) return null;
          const chosen = months.find(({ month }) => month === chosenMonth) ?? last;
          const before = monthsLater(last.month, -MONTHS_SHOWN);
          return (
            <Grid minItemWidth={widths.listPane} maxColumns={2} gap="xl">
              <Column gap="lg">
                <MonthBanner sales={chosen} />
                <Card padding="sm" gap="none">
                  <Row>
                    <IconButton
                      icon="chevron-back"
                      size="md"
                      label={t('sales.earlier')}
                      disabled={!firstMonth || firstMonth > before || query.isPlaceholderData}
                      onPress={() => setPages([...pages, before])}
                    />
                    <Text variant="label" align="center" grow>
                      {describePeriod(last.month, MONTHS_SHOWN)}
                    </Text>
                    <IconButton
                      icon="chevron-forward"
                      size="md"
                      label={t('sales.later')}
                      disabled={pages.length === 0}
                      onPress={() => setPages(pages.slice(0, -1))}
                    />
                  </Row>
                  <BarChart
                    label={t('sales.chart')}
                    bars={months.map(({ month, netIdr }) => ({
                      key: month,
                      value: netIdr,
                      tick: formatMonthName(month),
                      label: `${formatMonth(month)}, ${formatRupiah(netIdr)}`,
                    }))}
                    chosen={chosen.month}
                    onChoose={setChosenMonth}
                  />
                </Card>
                <Section title={t('sales.statement')}>
                  <CardList>
                    <StatementRow until={chosen.month} months={1} />
                    <StatementRow until={last.month} months={MONTHS_SHOWN} />
                  </CardList>
                </Section>
              </Column>
              <Column gap="lg">
                <MonthList months={months} />
                <IconText icon="information-circle-outline">{t('sales.how')}</IconText>
                {!wide && (
                  <CardList variant="outlined">
                    <ListRow
                      icon="star"
                      title={t('sections.reviews')}
                      onPress={() => router.push('/partner/reviews')}
                    />
                  </CardList>
                )}
              </Column>
            </Grid>
          );
        }}
      </Loaded>
    </MoneyPage>
  );
}
