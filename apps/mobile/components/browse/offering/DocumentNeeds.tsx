import type { Offering, Slot } from '@sesafar/contract';
import { documentFaults, type DocumentType, passportNeededUntil } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadSheet } from '@/components/account/documents/UploadSheet';
import { Row, Section, Tag, Text } from '@/components/ui';
import { useOwnDocuments } from '@/hooks/account/use-own-documents';
import { useUser } from '@/hooks/use-session';
import { formatDate } from '@/lib/dates';

/** The documents that an offering asks for, and how the user's own would fare at checkout. */
export function DocumentNeeds({
  offering: { requiredDocs },
  slot,
}: {
  offering: Offering;
  slot: Slot | undefined;
}): ReactElement | null {
  const { t } = useTranslation(['offering', 'catalog']);
  const user = useUser();
  const held = useOwnDocuments().data?.items;
  const [uploading, setUploading] = useState<DocumentType>();
  if (requiredDocs.length === 0) return null;

  const faults = held && slot && documentFaults(held, { ...slot, requiredDocs });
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
        {requiredDocs.map((type) => {
          const document = t(`catalog:documents.${type}`);
          if (!faults) return <Tag key={type} tone="solid" label={document} />;
          const state = faults.find((fault) => fault.type === type)?.reason ?? 'ready';
          return (
            <Tag key={type} tone={state === 'ready' ? 'good' : 'waiting'} label={t(`needs.${state}`, { document })} />
          );
        })}
      </Row>
      <Text variant="small" tone="muted">
        {t('needs.eachTraveller')}{' '}
        {slot &&
          requiredDocs.includes('passport') &&
          t('needs.passportUntil', { date: formatDate(passportNeededUntil(slot.endDate)) })}
      </Text>
      {user && uploading && <UploadSheet traveller={user} type={uploading} onClose={() => setUploading(undefined)} />}
    </Section>
  );
}
