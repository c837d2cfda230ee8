import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatShortcut } from '@/components/chat/ChatShortcut';
import { Invitations } from '@/components/family/Invitations';
import { CategoryTiles } from '@/components/home/CategoryTiles';
import { Greeting } from '@/components/home/Greeting';
import { HomeHero } from '@/components/home/HomeHero';
import { LatestArticles } from '@/components/home/LatestArticles';
import { LeavingSoon } from '@/components/home/LeavingSoon';
import { TripHelp } from '@/components/home/TripHelp';
import { UmrahShortcut } from '@/components/home/UmrahShortcut';
import { ActiveOrders } from '@/components/orders/ActiveOrders';
import { TabPage } from '@/components/shell/TabPage';
import { useFamily } from '@/hooks/use-family';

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
