import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Invitations } from '@/components/account/family/Invitations';
import { TabPage } from '@/components/account/TabPage';
import { ActiveOrders } from '@/components/order/orders/ActiveOrders';
import { ChatShortcut } from '@/components/support/chat/ChatShortcut';
import { CategoryTiles } from '@/components/trip/home/CategoryTiles';
import { HomeHero } from '@/components/trip/home/HomeHero';
import { HomeRails } from '@/components/trip/home/HomeRails';
import { HomeSearch } from '@/components/trip/home/HomeSearch';
import { LatestArticles } from '@/components/trip/home/LatestArticles';
import { TripHelp } from '@/components/trip/home/TripHelp';
import { TripHero } from '@/components/trip/home/TripHero';
import { TripOnHome } from '@/components/trip/home/TripOnHome';
import { UmrahShortcut } from '@/components/trip/home/UmrahShortcut';
import { useTrips } from '@/hooks/use-trips';
import { tripsOnHome } from '@/lib/trip/trips-on-home';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const queryClient = useQueryClient();
  const trips = tripsOnHome(useTrips().data ?? []);
  const [first] = trips;
  const underWay = first?.own && first.phase === 'during' ? first : undefined;
  return (
    <TabPage
      brand
      title={t('appName')}
      actions={<ChatShortcut />}
      hero={first ? <TripHero trip={first} /> : <HomeHero />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {trips.map((trip) => (
        <TripOnHome key={trip.id} trip={trip} />
      ))}
      {underWay ? <UmrahShortcut trip={underWay} /> : <HomeSearch />}
      <Invitations />
      {!underWay && <TripHelp withLostCard />}
      {!underWay && <ActiveOrders fallback={null} />}
      <CategoryTiles />
      {underWay ? <ActiveOrders fallback={null} /> : <UmrahShortcut />}
      {!underWay && <HomeRails />}
      <LatestArticles />
    </TabPage>
  );
}
