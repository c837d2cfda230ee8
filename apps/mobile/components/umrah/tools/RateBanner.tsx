import type { ExchangeRate } from '@sesafar/contract';
import { dayInJakarta, daysBetween, formatRupiah, MINUTE_MS } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconText } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { dotted } from '@/lib/figures';

const FRESH_DAYS = 7;

export function RateBanner({
  rate,
  own,
  children,
}: {
  rate: ExchangeRate;
  own?: boolean;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('tools', { keyPrefix: 'currency' });
  const today = dayInJakarta(new Date(useServerNow(MINUTE_MS)));
  const ageDays = Math.max(0, daysBetween(rate.date, today));
  return (
    <Banner
      eyebrow={dotted(t(own ? 'own' : 'ours'), t('age', { count: ageDays }))}
      title={t('riyalRate', { rate: formatRupiah(rate.idrPerSar) })}
      body={t('dollarRate', { rate: formatRupiah(rate.idrPerUsd) })}
      icon="swap-horizontal"
    >
      {ageDays > FRESH_DAYS && (
        <IconText icon="time" variant="label" tone="waiting">
          {t('old')}
        </IconText>
      )}
      {children}
    </Banner>
  );
}
