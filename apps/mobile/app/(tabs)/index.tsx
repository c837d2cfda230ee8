import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Invitations } from '@/components/account/family/Invitations';
import { TabPage } from '@/components/account/TabPage';
import { ActiveOrders } from '@/components/order/orders/ActiveOrders';
import { ChatShortcut } from '@/components/support/chat/ChatShortcut';
import { CategoryTiles } from '@/components/trip/home/CategoryTiles';
import { Greeting } from '@/components/trip/home/Greeting';
import { HomeHero } from '@/components/trip/home/HomeHero';
import { LatestArticles } from '@/components/trip/home/LatestArticles';
import { LeavingSoon } from '@/components/trip/home/LeavingSoon';
import { TripHelp } from '@/components/trip/home/TripHelp';
import { UmrahShortcut } from '@/components/trip/home/UmrahShortcut';
import { useFamily } from '@/hooks/account/use-family';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const queryClient = useQueryClient();
  const invited = Boolean(useFamily().data?.invitations.length);
  return (
    <TabPage
      brand
      title={t('appName')}
      actions={<ChatShortcut />}
      hero={<HomeHero />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <Invitations />
      <ActiveOrders fallback={!invited && <Greeting />} />
      <TripHelp />
      <CategoryTiles />
      <UmrahShortcut />
      <LatestArticles />
      <LeavingSoon />
    </TabPage>
  );
}
