import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireBooker } from '@/components/auth/RequireBooker';
import { AccountPage } from '@/components/dashboard/AccountPage';
import { Followed } from '@/components/family/Followed';
import { Followers } from '@/components/family/Followers';
import { InCare } from '@/components/family/InCare';
import { InvitationCard } from '@/components/family/InvitationCard';
import { Column, Loaded } from '@/components/ui';
import { PayerReceipts } from '@/components/vouchers/PayerReceipts';
import { useFamily } from '@/hooks/use-family';
import { useTravellers } from '@/hooks/use-party';
import { useReceipts } from '@/hooks/use-refunds';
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
