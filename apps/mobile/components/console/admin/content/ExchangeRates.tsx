import { formatRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, ListRow, Loaded, Section } from '@/components/ui';
import { RateBanner } from '@/components/umrah/tools/RateBanner';
import { RateSheet } from '@/components/umrah/tools/RateSheet';
import { useExchangeRates } from '@/hooks/umrah/use-travel-facts';
import { useApiMutation } from '@/hooks/use-api';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { ContentPage } from './ContentPage';

export function ExchangeRates(): ReactElement {
  const { t } = useTranslation(['content', 'tools']);
  const rates = useExchangeRates();
  const setRate = useApiMutation('setExchangeRate');
  const [typing, setTyping] = useState(false);
  const set = { label: t('rates.set'), icon: 'add', onPress: () => setTyping(true) } as const;
  return (
    <ContentPage title={t('rates.title')} query={rates} action={set}>
      <Loaded query={rates}>
        {({ items: [latest, ...earlier] }) => (
          <>
            {latest ? (
              <RateBanner rate={latest} />
            ) : (
              <EmptyState icon="swap-horizontal" title={t('rates.none')} body={t('rates.noneBody')} action={set} />
            )}
            {earlier.length > 0 && (
              <Section title={t('rates.earlier')}>
                <CardList>
                  {earlier.map(({ date, idrPerSar, idrPerUsd }) => (
                    <ListRow
                      key={date}
                      title={formatDate(date)}
                      subtitle={dotted(
                        t('tools:currency.riyalRate', { rate: formatRupiah(idrPerSar) }),
                        t('tools:currency.dollarRate', { rate: formatRupiah(idrPerUsd) }),
                      )}
                    />
                  ))}
                </CardList>
              </Section>
            )}
          </>
        )}
      </Loaded>
      {typing && (
        <RateSheet
          idrPerSar={rates.data?.items[0]?.idrPerSar}
          title={t('rates.set')}
          onSubmit={(typed) => setRate.mutateAsync(typed)}
          onClose={() => setTyping(false)}
        />
      )}
    </ContentPage>
  );
}
