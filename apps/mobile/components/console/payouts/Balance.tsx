import type { Payee } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/console/FigureCard';
import { Banner, Grid } from '@/components/ui';

export function Balance({ payee: { payableIdr, heldIdr, paidOutIdr } }: { payee: Payee }): ReactElement {
  const { t } = useTranslation('payouts');
  return (
    <>
      <Banner
        eyebrow={t('payable')}
        title={formatRupiah(payableIdr)}
        body={t(payableIdr < 0 ? 'overdrawn' : 'payableHint')}
      />
      <Grid maxColumns={2}>
        <FigureCard label={t('held')} amountIdr={heldIdr} hint={t('heldHint')} />
        <FigureCard label={t('paidOut')} amountIdr={paidOutIdr} hint={t('paidOutHint')} />
      </Grid>
    </>
  );
}
