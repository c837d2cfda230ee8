import type { Output } from '@sesafar/contract';
import { sizes, widths } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, Card, ChoiceChips, Fact, Grid, Loaded, Row, Skeleton, Text } from '@/components/ui';
import { useSalesTrend } from '@/hooks/console/admin/use-admin';
import { formatDayInFigures, formatDayRange } from '@/lib/dates';
import { dotted, formatNumber } from '@/lib/figures';

type Period = Output<'getSalesTrend'>['periods'][number];

const spans = ['day', 'week'] as const;
const measures = [
  { name: 'orders', of: ({ orders }: Period) => orders, format: formatNumber },
  { name: 'net', of: ({ paidIdr, refundedIdr }: Period) => paidIdr - refundedIdr, format: formatRupiah },
] as const;

function Charts({ periods, span }: { periods: Period[]; span: string }): ReactElement | null {
  const { t } = useTranslation('admin', { keyPrefix: 'overview' });
  const [lastDay, setLastDay] = useState<string>();
  const chosen = periods.find(({ to }) => to === lastDay) ?? periods.at(-1);
  if (!chosen) return null;
  const split = t('split', { paid: formatRupiah(chosen.paidIdr), refunded: formatRupiah(chosen.refundedIdr) });
  return (
    <Grid minItemWidth={widths.listPane} maxColumns={measures.length}>
      {measures.map(({ name, of, format }) => (
        <Card key={name} padding="lg" fill>
          <Fact large value={format(of(chosen))} label={dotted(t(name), formatDayRange(chosen.from, chosen.to))} />
          <BarChart
            label={t(name)}
            chosen={chosen.to}
            onChoose={setLastDay}
            bars={periods.map((period) => ({
              key: period.to,
              value: of(period),
              tick: formatDayInFigures(period.to),
              label: `${formatDayRange(period.from, period.to)}, ${format(of(period))}`,
            }))}
          />
          <Text variant="caption" tone="muted">
            {name === 'net' && chosen.refundedIdr > 0
              ? split
              : t('inAll', { figure: format(periods.reduce((sum, period) => sum + of(period), 0)), period: span })}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

export function SalesTrend(): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'overview' });
  const [by, setBy] = useState<(typeof spans)[number]>('week');
  return (
    <>
      <Row wrap justify="between" paddingY="xs">
        <Text variant="heading" level={2}>
          {t('trend')}
        </Text>
        <ChoiceChips
          label={t('period')}
          options={spans.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={by}
          onChange={setBy}
        />
      </Row>
      <Loaded query={useSalesTrend({ by })} skeleton={<Skeleton height={sizes.heroWide} radius="control" />}>
        {({ periods }) => <Charts periods={periods} span={t(`periods.${by}`)} />}
      </Loaded>
    </>
  );
}
