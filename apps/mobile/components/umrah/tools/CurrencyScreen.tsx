import { dayInJakarta, withDollarRate } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Page, Pulse, Row, SkeletonRows, TwoPanes } from '@/components/ui';
import { useExchangeRates, useRate } from '@/hooks/umrah/use-travel-facts';
import { serverNow } from '@/lib/server-clock';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';
import { Converter, RiyalNotes } from './Converter';
import { RateBanner } from './RateBanner';
import { RateSheet } from './RateSheet';

export function CurrencyScreen(): ReactElement {
  const { t } = useTranslation('tools', { keyPrefix: 'currency' });
  const { data, isLoading } = useExchangeRates();
  const own = useLocalPrefs((prefs) => prefs.ownRate);
  const [typing, setTyping] = useState(false);
  const ours = data?.items[0];
  const rate = useRate();
  const typeOwn = { label: t(own ? 'changeOwn' : 'typeOwn'), onPress: () => setTyping(true) };
  return (
    <Page worksOffline title={t('title')} back="/umrah/tools" width="wide">
      {rate && (
        <TwoPanes
          lead={
            <>
              <RateBanner rate={rate} own={own !== null}>
                <Row wrap gap="md">
                  <Button small variant="outline" {...typeOwn} />
                  {own && ours && (
                    <Button small variant="outline" label={t('useOurs')} onPress={() => setPrefs({ ownRate: null })} />
                  )}
                </Row>
              </RateBanner>
              <Converter rates={rate} />
            </>
          }
        >
          <RiyalNotes rates={rate} />
        </TwoPanes>
      )}
      {!rate && isLoading && (
        <>
          <Pulse>
            <SkeletonRows />
          </Pulse>
          <Button variant="outline" {...typeOwn} />
        </>
      )}
      {!rate && !isLoading && (
        <EmptyState icon="swap-horizontal" title={t('none')} body={t('noneBody')} action={typeOwn} />
      )}
      {typing && (
        <RateSheet
          idrPerSar={rate?.idrPerSar}
          title={t('own')}
          onSubmit={async (typed) =>
            setPrefs({ ownRate: { ...withDollarRate(typed), date: dayInJakarta(new Date(serverNow())) } })
          }
          onClose={() => setTyping(false)}
        />
      )}
    </Page>
  );
}
