import type { PartnerRecord } from '@sesafar/contract';
import { formatPhone, type PartnerState } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton, ContactRow } from '@/components/console/admin/AccountLinks';
import { SuspendButton } from '@/components/console/admin/people/SuspendButton';
import { DetailPane } from '@/components/console/DetailPane';
import { Quote } from '@/components/order/orders/Quote';
import {
  Banner,
  CardList,
  ConfirmButton,
  FactRow,
  ListRow,
  Loaded,
  Notice,
  ReasonButton,
  Row,
  Tag,
  type Signal,
} from '@/components/ui';
import { useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useApiMutation } from '@/hooks/use-api';
import { formatDate } from '@/lib/dates';
import { SameLicence, WaitingChange } from './LicenceChecks';

const tones: Record<PartnerState, Signal> = {
  pending: 'waiting',
  approved: 'good',
  suspended: 'wrong',
  refused: 'neutral',
  withdrawn: 'neutral',
};

const hasSold = (state: PartnerState): boolean => state === 'approved' || state === 'suspended';

export function PartnerStateTag({ state }: { state: PartnerState }): ReactElement {
  const { t } = useTranslation('moderation');
  return <Tag tone={tones[state]} label={t(`partners.states.${state}`)} />;
}

function Decisions({ partner: { id, userId, state, companyName: name } }: { partner: PartnerRecord }): ReactElement {
  const { t } = useTranslation('moderation');
  const [approve, refuse] = [useApiMutation('approvePartner'), useApiMutation('refusePartner')];
  return (
    <Row wrap gap="md">
      {state !== 'suspended' && <ChatButton userId={userId} />}
      {state === 'pending' && (
        <>
          <ReasonButton
            {...t('refuse', { name, returnObjects: true })}
            onConfirm={(note) => refuse.mutateAsync({ id, note })}
          />
          <ConfirmButton
            {...t('approve', { name, returnObjects: true })}
            onConfirm={() => approve.mutateAsync({ id })}
          />
        </>
      )}
      {hasSold(state) && <SuspendButton userId={userId} partnerId={id} name={name} suspended={state === 'suspended'} />}
    </Row>
  );
}

function Company({ partner }: { partner: PartnerRecord }): ReactElement {
  const { t } = useTranslation(['moderation', 'catalog']);
  const { id, state, about, note, verifiedAt } = partner;
  const links = [
    ['receipt', t('partners.orders'), `/admin/orders?partner=${id}`],
    ['cash', t('partners.payouts'), `/admin/payouts?show=all&id=${id}`],
    ['pricetags', t('parts.offerings'), `/admin/partners?part=offerings&partner=${id}`],
    ['star', t('parts.reviews'), `/admin/partners?part=reviews&partner=${id}`],
    ['globe', t('partners.publicPage'), `/partners/${id}`],
  ] as const;
  return (
    <>
      <Banner
        eyebrow={t(`catalog:categories.${partner.category}`)}
        title={partner.companyName}
        trailing={<PartnerStateTag state={state} />}
      />
      <SameLicence partner={partner} />
      <WaitingChange key={partner.change?.askedAt} partner={partner} />
      <CardList>
        <FactRow label={t('partners.licence')} value={partner.licenseNo} />
        {partner.phone ? <FactRow label={t('partners.phone')} value={formatPhone(partner.phone)} /> : null}
        <FactRow label={t('partners.applied')} value={formatDate(partner.appliedAt)} />
        {verifiedAt ? <FactRow label={t('partners.checked')} value={formatDate(verifiedAt)} /> : null}
      </CardList>
      {state === 'pending' && <Notice body={t('partners.checkFirst')} />}
      {note ? <Quote from={t('partners.note')} text={note} /> : null}
      {about ? <Quote from={t('partners.about')} text={about} /> : null}
      <CardList>
        <ContactRow contact={partner.owner} />
        {hasSold(state) &&
          links.map(([icon, title, href]) => (
            <ListRow key={href} icon={icon} title={title} onPress={() => router.push(href)} />
          ))}
      </CardList>
    </>
  );
}

export function CompanyPane({ id }: { id: string }): ReactElement {
  const query = useAdminRecord('getPartnerRecord', id);
  return (
    <DetailPane onRefresh={query.refetch} footer={query.data && <Decisions partner={query.data} />}>
      <Loaded query={query}>{(partner) => <Company partner={partner} />}</Loaded>
    </DetailPane>
  );
}
