import { hasAccess, type TravelDocument, type Traveller } from '@sesafar/contract';
import { MENINGITIS_LEAD_DAYS } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentTag } from '@/components/account/documents/DocumentRow';
import { Avatar, CardList, ListRow, Loaded, Section, SkeletonRows } from '@/components/ui';
import { useDocuments, useTravellers } from '@/hooks/use-party';
import { useUser } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-trips';
import { formatDate } from '@/lib/dates';
import { joinQueries } from '@/lib/join-queries';

function VaccinationRow({
  traveller: { id, name },
  certificate,
}: {
  traveller: Traveller;
  certificate?: TravelDocument;
}): ReactElement {
  const { t } = useTranslation(['health', 'documents']);
  const today = useToday();
  const row = {
    leading: <Avatar name={name} />,
    title: name,
    chevron: false,
    onPress: () => router.push(`/documents?traveller=${id}`),
  };
  if (!certificate) return <ListRow {...row} subtitle={t('missing')} trailing={<DocumentTag state="needed" />} />;

  const { state, issuedDate, expiryDate, rejectReason } = certificate;
  const expired = expiryDate !== null && expiryDate < today;
  const dated = expiryDate
    ? t(expired ? 'documents:expired' : 'documents:validUntil', { date: formatDate(expiryDate) })
    : issuedDate && t('shotOn', { date: formatDate(issuedDate) });
  return (
    <ListRow
      {...row}
      subtitle={rejectReason || dated || undefined}
      trailing={<DocumentTag state={expired && state !== 'rejected' ? 'expiring' : state} />}
    />
  );
}

function VaccinationList(): ReactElement {
  const [travellers, documents] = [useTravellers(), useDocuments()];
  const certificates = documents.data?.filter(({ type }) => type === 'vaccination');
  return (
    <Loaded
      query={joinQueries([travellers, documents], certificates && travellers.data)}
      skeleton={<SkeletonRows count={2} />}
    >
      {(party) => (
        <CardList>
          {party.map((traveller) => (
            <VaccinationRow
              key={traveller.id}
              traveller={traveller}
              certificate={certificates?.find(({ travellerId }) => travellerId === traveller.id)}
            />
          ))}
        </CardList>
      )}
    </Loaded>
  );
}

export function Vaccinations(): ReactElement | null {
  const { t } = useTranslation('health');
  const user = useUser();
  if (user && !hasAccess('booker', user)) return null;
  return (
    <Section title={t('vaccination')} hint={t('rule', { days: MENINGITIS_LEAD_DAYS })}>
      {user ? (
        <VaccinationList />
      ) : (
        <CardList>
          <ListRow icon="medkit" title={t('signIn')} onPress={() => router.push('/documents')} />
        </CardList>
      )}
    </Section>
  );
}
