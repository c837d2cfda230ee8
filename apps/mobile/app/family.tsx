import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { Followed } from '@/components/account/family/Followed';
import { Followers } from '@/components/account/family/Followers';
import { InCare } from '@/components/account/family/InCare';
import { InvitationCard } from '@/components/account/family/InvitationCard';
import { PayerReceipts } from '@/components/order/vouchers/PayerReceipts';
import { Column, Loaded } from '@/components/ui';
import { useFamily } from '@/hooks/account/use-family';
import { useReceipts } from '@/hooks/order/use-refunds';
import { useTravellers } from '@/hooks/use-party';
import { useUser } from '@/hooks/use-session';
import { joinQueries } from '@/lib/join-queries';

function Family(): ReactElement {
  const { t } = useTranslation('family');
  const user = useUser();
  const family = useFamily();
  const travellers = useTravellers();
  const receipts = useReceipts().data ?? [];
  const inCare = travellers.data?.filter(({ id }) => id !== user?.id);
  const query = joinQueries([family, travellers], family.data && inCare && { ...family.data, inCare });

  return (
    <AccountPage title={t('title')} query={query}>
      <Loaded query={query}>
        {(people) => (
          <Column gap="xl">
            {people.invitations.map((link) => (
              <InvitationCard key={link.id} link={link} />
            ))}
            <Followed links={people.followed} />
            <InCare travellers={people.inCare} />
            <Followers links={people.followers} />
            {receipts.length > 0 && <PayerReceipts receipts={receipts} />}
          </Column>
        )}
      </Loaded>
    </AccountPage>
  );
}

export default function FamilyScreen(): ReactElement {
  return (
    <RequireBooker>
      <Family />
    </RequireBooker>
  );
}
