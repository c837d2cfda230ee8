import type { TravelDocument } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, Tag } from '@/components/ui';
import { useToday } from '@/hooks/use-trips';
import { formatDate } from '@/lib/dates';
import { documentTitle, type DocumentWant } from '@/lib/document-standing';
import type { DocumentPlace } from '@/stores/upload-queue';
import { documentIcons } from './document-icons';

const tones = {
  uploaded: 'waiting',
  verified: 'good',
  rejected: 'wrong',
  none: 'neutral',
  needed: 'wrong',
  expiring: 'wrong',
} as const;

export function DocumentTag({ state }: { state: keyof typeof tones }): ReactElement {
  const { t } = useTranslation('documents');
  return <Tag label={t(`states.${state}`)} tone={tones[state]} />;
}

interface DocumentRowProps {
  place: DocumentPlace;
  document: TravelDocument | undefined;
  want: DocumentWant | undefined;
  onOpen: (document: TravelDocument) => void;
  onUpload: () => void;
}

export function DocumentRow({ place, document, want, onOpen, onUpload }: DocumentRowProps): ReactElement {
  const { t } = useTranslation(['documents', 'catalog']);
  const today = useToday();
  const row = { icon: documentIcons[place.type], title: t(`catalog:documents.${place.type}`), chevron: !document };
  if (!document) {
    return (
      <ListRow
        {...row}
        subtitle={t(want ? 'needed' : 'notNeeded')}
        trailing={<DocumentTag state={want ? 'needed' : 'none'} />}
        onPress={onUpload}
      />
    );
  }

  const { state, expiryDate, createdAt, rejectReason } = document;
  const expired = expiryDate !== null && expiryDate < today;
  const tooShort = want?.validUntil && t('tooShort', { date: formatDate(want.validUntil) });
  const trouble = state === 'rejected' ? rejectReason : tooShort;
  const replace = {
    label: t('replace'),
    accessibilityLabel: t('replaceNamed', { title: documentTitle(place) }),
    onPress: onUpload,
  };
  return (
    <ListRow
      {...row}
      subtitle={
        expiryDate
          ? t(expired ? 'expired' : 'validUntil', { date: formatDate(expiryDate) })
          : t('sentOn', { date: formatDate(createdAt) })
      }
      trailing={<DocumentTag state={state !== 'rejected' && (expired || tooShort) ? 'expiring' : state} />}
      onPress={() => onOpen(document)}
    >
      {trouble ? <Notice flat tone="wrong" body={trouble} action={replace} /> : null}
    </ListRow>
  );
}
