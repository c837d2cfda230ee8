import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { TravellerDocuments } from '@/components/account/documents/TravellerDocuments';
import { TravellerSheet } from '@/components/account/travellers/TravellerSheet';
import { CopiesAtPartners } from '@/components/order/copies/CopiesAtPartners';
import { ChoiceChips, EmptyState, IconButton, Loaded } from '@/components/ui';
import { useDocumentWants } from '@/hooks/account/use-document-checks';
import { useDocuments, useTravellers } from '@/hooks/use-party';

import { joinQueries } from '@/lib/join-queries';

const show = (traveller: string): void => router.setParams({ traveller });

function Documents(): ReactElement {
  const { t } = useTranslation(['documents', 'traveller']);
  const params = useLocalSearchParams<{ traveller?: string }>();
  const [adding, setAdding] = useState(false);
  const travellers = useTravellers();
  const documents = useDocuments();
  const wants = useDocumentWants();
  const everyone = travellers.data ?? [];
  const traveller = params.traveller ? everyone.find(({ id }) => id === params.traveller) : everyone[0];
  const [own] = everyone;
  const gone = own && !traveller && travellers.fetchStatus !== 'fetching';
  const theirs = documents.data?.filter(({ travellerId }) => travellerId === traveller?.id);
  const query = joinQueries([travellers, documents], traveller && theirs && { traveller, documents: theirs });

  return (
    <AccountPage
      title={t('title')}
      query={query}
      actions={<IconButton icon="person-add-outline" label={t('traveller:add')} onPress={() => setAdding(true)} />}
      band={
        everyone.length > 1 && (
          <ChoiceChips
            label={t('whose')}
            options={everyone.map(({ id, name }) => ({
              value: id,
              label: name,
              icon: wants.some(({ travellerId }) => travellerId === id) ? 'alert-circle' : undefined,
            }))}
            value={traveller?.id}
            onChange={show}
          />
        )
      }
    >
      {gone ? (
        <EmptyState
          icon="person-remove-outline"
          title={t('gone.title')}
          body={t('gone.body')}
          action={{ label: t('gone.action'), onPress: () => show(own.id) }}
        />
      ) : (
        <Loaded query={query}>{(shown) => <TravellerDocuments key={shown.traveller.id} {...shown} />}</Loaded>
      )}
      <CopiesAtPartners />
      {adding && <TravellerSheet onSaved={({ id }) => show(id)} onClose={() => setAdding(false)} />}
    </AccountPage>
  );
}

export default function DocumentsScreen(): ReactElement {
  return (
    <RequireBooker>
      <Documents />
    </RequireBooker>
  );
}
