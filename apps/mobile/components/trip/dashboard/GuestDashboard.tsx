import { sizes } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { art } from '@/assets/art';
import { openToAll, useDestination } from '@/components/account/destinations';
import { TabPage } from '@/components/account/TabPage';
import { Button, Column, IconText, Picture, Row, Text } from '@/components/ui';
import { DashboardHero } from './DashboardHero';
import { DestinationList } from './DestinationList';

const benefits = ['readiness', 'documents', 'family'] as const;

export function GuestDashboard(): ReactElement {
  const { t } = useTranslation('dashboard');
  const destination = useDestination();
  const hero = (
    <DashboardHero>
      <Row gap="md">
        <Picture source={art.seal} size={sizes.discLarge} contentFit="contain" />
        <Text variant="title" level={2} grow>
          {t('guest.title')}
        </Text>
      </Row>
      <Column gap="sm" paddingY="xs">
        {benefits.map((name) => (
          <IconText key={name} icon={destination(name).icon} variant="small" tone="plain">
            {t(`guest.benefits.${name}`)}
          </IconText>
        ))}
      </Column>
      <Button
        label={t('guest.signIn')}
        onPress={() => router.push({ pathname: '/welcome', params: { next: '/dashboard' } })}
      />
    </DashboardHero>
  );
  return (
    <TabPage title={t('title')} ground="cream" width="reading" worksOffline hero={hero}>
      <DestinationList destinations={openToAll} />
    </TabPage>
  );
}
