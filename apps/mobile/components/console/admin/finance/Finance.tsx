import { type MonthBooks, routes } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah, MINUTE_MS, monthInJakarta, monthsLater } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectChip } from '@/components/console/admin/TableTools';
import { ConsolePage } from '@/components/console/ConsolePage';
import { FigureCard } from '@/components/console/FigureCard';
import {
  Banner,
  CardList,
  FactRow,
  Grid,
  IconButton,
  Loaded,
  Row,
  Section,
  Skeleton,
  SkeletonRows,
  Tag,
  useWide,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useServerNow } from '@/hooks/use-server-now';
import { formatMonthInFull } from '@/lib/dates';
import { whenOnline } from '@/lib/when-online';
import { BookTable } from './BookTable';
import { LedgerSheet } from './LedgerSheet';

const show = (month: string): void => router.setParams({ month });

function MonthPicker({ month, first, last }: Record<'month' | 'first' | 'last', string>): ReactElement {
  const { t } = useTranslation('finance');
  const months = [];
  for (let each = last; each >= first || each >= month; each = monthsLater(each, -1)) months.push(each);
  return (
    <Row gap="xs" justify={useWide() ? 'start' : 'between'}>
      <IconButton
        icon="chevron-back"
        size="md"
        label={t('earlier')}
        disabled={month <= first}
        onPress={() => show(monthsLater(month, -1))}
      />
      <SelectChip
        icon="calendar-outline"
        label={t('month')}
        options={months.map((value) => ({ value, label: formatMonthInFull(value) }))}
        value={month}
        onChange={show}
      />
      <IconButton
        icon="chevron-forward"
        size="md"
        label={t('later')}
        disabled={month >= last}
        onPress={() => show(monthsLater(month, 1))}
      />
    </Row>
  );
}

function Books({ books: { closed, lines, outside } }: { books: MonthBooks }): ReactElement {
  const { t } = useTranslation('finance');
  return (
    <>
      <Banner
        eyebrow={t(closed ? 'lines.closing' : 'balanceNow')}
        title={formatRupiah(lines.closing.total)}
        body={t('openedWith', { amount: formatRupiah(lines.opening.total) })}
      >
        <Row>
          {closed ? (
            <Tag tone="good" icon="lock-closed" label={t('closed')} />
          ) : (
            <Tag tone="solid" icon="time-outline" label={t('open')} />
          )}
        </Row>
      </Banner>
      <Grid maxColumns={useWide() ? 4 : 2}>
        <FigureCard label={t('lines.moneyIn')} amountIdr={lines.moneyIn.total} />
        <FigureCard label={t('refundsSent')} amountIdr={-lines.refunds.total} />
        <FigureCard label={t('lines.payouts')} amountIdr={-lines.payouts.total} />
        <FigureCard label={t('lines.commission')} amountIdr={lines.commission.operator} />
      </Grid>
      <BookTable lines={lines} />
      <Section title={t('outside.title')} hint={t('outside.hint')}>
        <CardList>
          {(['gatewayIn', 'gatewayOut', 'bankOut'] as const).map((way) => (
            <FactRow key={way} label={t(`outside.${way}`)} value={formatRupiah(outside[`${way}Idr`])} />
          ))}
        </CardList>
      </Section>
    </>
  );
}

export function Finance(): ReactElement {
  const { t } = useTranslation(['finance', 'admin']);
  const thisMonth = monthInJakarta(new Date(useServerNow(MINUTE_MS)));
  const linked = routes.getMonthBooks.input.safeParse(useLocalSearchParams()).data?.month;
  const month = linked && linked < thisMonth ? linked : thisMonth;
  const query = useApiQuery('getMonthBooks', { month }, { staleTime: 0, refetchInterval: MINUTE_MS });
  const [downloading, setDownloading] = useState(false);
  const skeleton = (
    <>
      <Skeleton height={sizes.hero} radius="banner" />
      <SkeletonRows />
    </>
  );
  return (
    <ConsolePage
      title={t('admin:sections.finance')}
      action={{ label: t('ledger.action'), icon: 'download-outline', onPress: whenOnline(() => setDownloading(true)) }}
      query={query}
    >
      <MonthPicker month={month} first={query.data?.firstMonth ?? month} last={thisMonth} />
      <Loaded query={query} skeleton={skeleton}>
        {(books) => <Books books={books} />}
      </Loaded>
      {downloading && <LedgerSheet month={month} onClose={() => setDownloading(false)} />}
    </ConsolePage>
  );
}
