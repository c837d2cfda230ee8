import type { Offering } from '@sesafar/contract';
import {
  documentFaults,
  documentsAtCheckout,
  passportNeededUntil,
  type DocumentType,
  type SlotDates,
} from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadSheet } from '@/components/account/documents/UploadSheet';
import { LaterDocuments } from '@/components/browse/terms/SaleTerms';
import { Row, Section, Tag, Text } from '@/components/ui';
import { useOwnDocuments } from '@/hooks/account/use-own-documents';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { useUser } from '@/hooks/use-session';
import { isBookable } from '@/lib/browse/availability';
import { listDocuments } from '@/lib/browse/term-words';
import { formatDate } from '@/lib/dates';

/** The documents that an offering asks for, and how the user's own would fare at checkout: for its first date, until one is chosen. */
export function DocumentNeeds({
  offering,
  dates,
}: {
  offering: Offering;
  dates: SlotDates | undefined;
}): ReactElement | null {
  const { t } = useTranslation(['offering', 'catalog']);
  const user = useUser();
  const held = useOwnDocuments().data?.items;
  const [uploading, setUploading] = useState<DocumentType>();
  const today = useSaleDay();
  const { requiredDocs, laterDocs } = dates ? documentsAtCheckout(offering, dates.startDate, today) : offering;
  const asked = [...requiredDocs, ...laterDocs];
  if (asked.length === 0) return null;

  const trip = dates ?? (offering.daily ? { startDate: today, endDate: today } : offering.slots.find(isBookable));
  const faults = held && trip && documentFaults(held, { ...trip, requiredDocs: asked });
  const advice = [
    requiredDocs.length > 0 &&
      (laterDocs.length > 0
        ? t('needs.atCheckout', { documents: listDocuments(requiredDocs) })
        : t('needs.eachTraveller')),
    dates &&
      asked.includes('passport') &&
      t('needs.passportUntil', { date: formatDate(passportNeededUntil(dates.endDate)) }),
  ].filter(Boolean);
  const next = faults?.[0]?.type;
  const upload = next && {
    icon: 'add' as const,
    label: t('needs.upload'),
    accessibilityLabel: t('needs.uploadOne', { document: t(`catalog:documents.${next}`) }),
    onPress: () => setUploading(next),
  };
  return (
    <Section title={t('needs.title')} action={upload}>
      <Row wrap>
        {asked.map((type) => {
          const document = t(`catalog:documents.${type}`);
          if (!faults) return <Tag key={type} tone="solid" label={document} />;
          const state = faults.find((fault) => fault.type === type)?.reason ?? 'ready';
          return (
            <Tag key={type} tone={state === 'ready' ? 'good' : 'waiting'} label={t(`needs.${state}`, { document })} />
          );
        })}
      </Row>
      {advice.length > 0 && (
        <Text variant="small" tone="muted">
          {advice.join(' ')}
        </Text>
      )}
      <LaterDocuments terms={offering} startDate={dates?.startDate} />
      {user && uploading && <UploadSheet traveller={user} type={uploading} onClose={() => setUploading(undefined)} />}
    </Section>
  );
}
