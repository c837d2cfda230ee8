import type { Payee } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreButton } from '@/components/console/MoreButton';
import { CardList, ListRow, Loaded, Section, SkeletonRows, Tag } from '@/components/ui';
import { useApiList } from '@/hooks/use-api';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { SettlementSheet } from './SettlementSheet';

const NEXT = 'next';

const open = (payout: string | undefined): void => router.setParams({ payout });

/** The next payout and the past ones. The one that is open is in the link, as `?payout=`. */
export function PayoutHistory({ payee: { id } }: { payee: Payee }): ReactElement {
  const { t } = useTranslation('payouts');
  const { payout } = useLocalSearchParams<{ payout?: string }>();
  const query = useApiList('listPayouts', { id });
  return (
    <Section title={t('history')} hint={query.data?.items.length === 0 ? t('noneYet') : undefined}>
      <Loaded query={query} skeleton={<SkeletonRows count={2} />}>
        {({ items }) => (
          <CardList>
            <ListRow icon="hourglass-outline" title={t('next')} subtitle={t('nextHint')} onPress={() => open(NEXT)} />
            {items.map((each) => (
              <ListRow
                key={each.id}
                icon="checkmark-done"
                title={formatRupiah(each.amountIdr)}
                subtitle={dotted(formatDay(each.at), each.transferRef)}
                trailing={each.advance && <Tag tone="waiting" label={t('advance')} />}
                onPress={() => open(each.id)}
              />
            ))}
          </CardList>
        )}
      </Loaded>
      <MoreButton query={query} />
      {payout ? (
        <SettlementSheet id={id} payoutId={payout === NEXT ? undefined : payout} onClose={() => open(undefined)} />
      ) : null}
    </Section>
  );
}
