import { hasAccess, type TravelDocument, type Traveller } from '@sesafar/contract';
import { MENINGITIS_LEAD_DAYS, type ReadinessCheck } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentTag } from '@/components/account/documents/DocumentRow';
import { Avatar, CardList, ListRow, Loaded, Section, SkeletonRows } from '@/components/ui';
import { useDocumentCheck } from '@/hooks/account/use-document-checks';
import { useDocuments, useTravellers } from '@/hooks/use-party';
import { useUser } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-trips';
import { describeDocument } from '@/lib/document-standing';
import { joinQueries } from '@/lib/join-queries';

interface VaccinationRowProps {
  traveller: Traveller;
  certificate?: TravelDocument;
  check?: ReadinessCheck;
}

function VaccinationRow({ traveller: { id, name }, certificate, check }: VaccinationRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const { tag, caption, trouble } = describeDocument(certificate, check, useToday());
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      chevron={false}
      subtitle={certificate || tag === 'queued' ? (trouble ?? caption) : t('noCertificate')}
      trailing={<DocumentTag state={tag} />}
      onPress={() => router.push(`/documents?traveller=${id}`)}
    />
  );
}

function VaccinationList(): ReactElement {
  const checkOf = useDocumentCheck();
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
              check={checkOf(traveller.id, 'vaccination')}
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
