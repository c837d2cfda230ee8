import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDestination } from '@/components/account/destinations';
import { Grid, IconTile } from '@/components/ui';
import { useDocumentWants } from '@/hooks/account/use-document-checks';
import { useFamily } from '@/hooks/account/use-family';
import { useUnreadNotifications } from '@/hooks/account/use-notifications';
import { useWallet } from '@/hooks/order/use-wallet';
import { useUnreadSupport } from '@/hooks/support/use-support';
import { useOrders } from '@/hooks/use-order-list';
import { useDocuments, useTravellers } from '@/hooks/use-party';

import { useWholeList } from '@/hooks/use-whole-list';
import { useUploadQueue } from '@/stores/upload-queue';

function OrdersTile(): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'orders' });
  const orders = useWholeList(useOrders('active')).data;
  const unpaid = orders?.filter(({ allowedActions }) => allowedActions.includes('pay')).length;
  const subtitle = orders && (orders.length > 0 ? t('active', { count: orders.length }) : t('none'));
  return <IconTile {...useDestination()('orders')} subtitle={subtitle} count={unpaid} countTone="waiting" />;
}

function DocumentsTile(): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'documents' });
  const filed = useDocuments().data?.length;
  const uploads = useUploadQueue((queue) => queue.uploads);
  const unanswered = useDocumentWants().filter(
    (want) => !uploads.some(({ type, traveller }) => type === want.type && traveller.id === want.travellerId),
  );
  const wanted = unanswered.length + uploads.filter(({ refusal }) => refusal).length;
  const first = unanswered[0]?.travellerId ?? uploads[0]?.traveller.id;

  function subtitle(): string | undefined {
    if (wanted > 0) return t('wanted', { count: wanted });
    if (uploads.length > 0) return t('queued', { count: uploads.length });
    if (filed === undefined) return undefined;
    return filed > 0 ? t('filed', { count: filed }) : t('none');
  }
  const open = (): void => router.navigate({ pathname: '/documents', params: first ? { traveller: first } : {} });
  return (
    <IconTile
      {...useDestination()('documents')}
      subtitle={subtitle()}
      count={wanted}
      countTone="wrong"
      onPress={open}
    />
  );
}

function FamilyTile(): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'family' });
  const family = useFamily().data;
  const inCare = useTravellers().data?.slice(1).length ?? 0;
  const invitations = family?.invitations.length ?? 0;
  const linked = family
    ? [...family.followers, ...family.followed].filter(({ state }) => state === 'accepted').length
    : 0;
  const ties = [linked > 0 && t('linked', { count: linked }), inCare > 0 && t('inCare', { count: inCare })]
    .filter(Boolean)
    .join(', ');
  const subtitle = invitations > 0 ? t('invitations', { count: invitations }) : family && (ties || t('none'));
  return <IconTile {...useDestination()('family')} subtitle={subtitle} count={invitations} />;
}

function WalletTile(): ReactElement {
  const wallet = useWallet().data;
  return <IconTile {...useDestination()('wallet')} subtitle={wallet && formatRupiah(wallet.balanceIdr)} />;
}

function NotificationsTile(): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'notifications' });
  const count = useUnreadNotifications();
  return (
    <IconTile
      {...useDestination()('notifications')}
      subtitle={count > 0 ? t('unread', { count }) : t('none')}
      count={count}
    />
  );
}

function SupportTile(): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'support' });
  const { chats, tickets } = useUnreadSupport();
  const count = chats + tickets;
  return (
    <IconTile
      {...useDestination()('support')}
      subtitle={count > 0 ? t('replies', { count }) : t('none')}
      count={count}
    />
  );
}

export function DashboardTiles({ walletEnabled }: { walletEnabled: boolean }): ReactElement {
  const { t } = useTranslation('dashboard');
  const destination = useDestination();
  return (
    <Grid maxColumns={3}>
      <OrdersTile />
      <DocumentsTile />
      <FamilyTile />
      {walletEnabled ? <WalletTile /> : <IconTile {...destination('profile')} subtitle={t('profileHint')} />}
      <NotificationsTile />
      <SupportTile />
    </Grid>
  );
}
