import type { Payment } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentStateTag } from '@/components/order/tracker/PaymentRow';
import { Button, CardList, ListRow, Section } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useTopUp } from '@/hooks/order/use-wallet';
import { useApiQuery } from '@/hooks/use-api';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { toastError } from '@/lib/toast-error';
import { whenOnline } from '@/lib/when-online';

const SHOWN = 3;

function TopUpRow({ topUp: { id, state, amountIdr, createdAt } }: { topUp: Payment }): ReactElement {
  const { t } = useTranslation('wallet', { keyPrefix: 'unfinished' });
  const { returnTo } = useServices().paymentPage;
  const resume = useTopUp('resumeTopUp');
  const [open, amount] = [state === 'open', formatRupiah(amountIdr)];
  return (
    <ListRow
      icon={open ? 'hourglass' : 'close'}
      title={amount}
      subtitle={dotted(formatMoment(createdAt), t(open ? 'notPaid' : 'nothingTaken'))}
      trailing={!open && <PaymentStateTag state={state} />}
      action={
        open && (
          <Button
            small
            variant="outline"
            label={t('resume')}
            accessibilityLabel={t('resumeOf', { amount })}
            busy={resume.isPending}
            onPress={whenOnline(() => resume.mutate({ id, returnTo }, { onError: toastError }))}
          />
        )
      }
    />
  );
}

/** The last day's top-ups that never reached the wallet: any that can still be paid, and the latest of the rest. */
export function UnfinishedTopUps(): ReactElement | null {
  const { t } = useTranslation('wallet');
  const topUps = useApiQuery('listTopUps', undefined, { staleTime: 0 }).data?.items ?? [];
  if (topUps.length === 0) return null;
  return (
    <Section title={t('unfinished.title')}>
      <CardList>
        {topUps
          .filter(({ state }, index) => state === 'open' || index < SHOWN)
          .map((topUp) => (
            <TopUpRow key={topUp.id} topUp={topUp} />
          ))}
      </CardList>
    </Section>
  );
}
