import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { HeldLinkCard } from '@/components/order/balance/HeldLinkCard';
import { ResultSkeleton } from '@/components/order/payment/ResultCard';
import { EmptyState, Loaded, Page, type PageProps } from '@/components/ui';
import { useHeldLink } from '@/hooks/order/use-payment-links';
import { useUser } from '@/hooks/use-session';

function HeldLinkPage({ id, page }: { id: string; page: PageProps }): ReactElement {
  return (
    <Loaded query={useHeldLink(id)} page={page} skeleton={<ResultSkeleton />}>
      {(link) => (
        <Page {...page}>
          <HeldLinkCard link={link} />
        </Page>
      )}
    </Loaded>
  );
}

export default function PayByLinkScreen(): ReactElement {
  const { t } = useTranslation('balance');
  const { id } = useLocalSearchParams<{ id: string }>();
  const page: PageProps = { title: t('links.title'), back: '/', width: 'form', centred: true };
  const signIn = (): void => router.push({ pathname: '/welcome', params: { next: `/pay/${id}` } });
  // Its holder may never have heard of the app, so they are told why before they are asked to sign in.
  if (!useUser())
    return (
      <Page {...page} worksOffline>
        <EmptyState
          icon="link"
          title={t('held.guest.title')}
          body={t('held.guest.body')}
          action={{ label: t('held.guest.action'), onPress: signIn }}
        />
      </Page>
    );
  return (
    <RequireBooker>
      <HeldLinkPage id={id} page={page} />
    </RequireBooker>
  );
}
