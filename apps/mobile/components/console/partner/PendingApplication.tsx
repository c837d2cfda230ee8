import type { Partner } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/account/TabPage';
import { useConsoleSwitch } from '@/components/account/use-console-switch';
import { Banner, Button, CardList, Column, ConfirmButton, FactRow, ProgressSteps } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { formatDateTime } from '@/lib/dates';

export function PendingApplication({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation(['application', 'consoles', 'catalog']);
  const withdraw = useApiMutation('withdrawApplication');
  const steps = t('pending.steps', { returnObjects: true });
  return (
    <TabPage title={t('consoles:partner')} titleMenu={useConsoleSwitch('console')} width="form">
      <Banner icon="hourglass-outline" title={t('pending.title')} body={t('pending.body')}>
        <ProgressSteps label={t('pending.progress')} names={steps} done={steps.length - 1} total={steps.length} />
      </Banner>
      <CardList>
        <FactRow label={t('companyName')} value={partner.companyName} />
        <FactRow label={t('licenseNo')} value={partner.licenseNo} />
        <FactRow label={t('category')} value={t(`catalog:categories.${partner.category}`)} />
        <FactRow label={t('pending.sentOn')} value={formatDateTime(partner.appliedAt)} />
      </CardList>
      <Column>
        <Button
          variant="outline"
          icon="storefront"
          label={t('pending.browse')}
          onPress={() => router.navigate(`/services?category=${partner.category}`)}
        />
        <Button variant="outline" icon="help-buoy" label={t('pending.help')} onPress={() => router.push('/help')} />
        <ConfirmButton
          {...t('withdraw', { returnObjects: true })}
          small
          danger
          variant="link"
          onConfirm={() => withdraw.mutateAsync(undefined)}
        />
      </Column>
    </TabPage>
  );
}
