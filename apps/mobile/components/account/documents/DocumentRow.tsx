import type { TravelDocument } from '@sesafar/contract';
import type { ReadinessCheck } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, Row, type Signal, Tag } from '@/components/ui';
import { useToday } from '@/hooks/use-trips';
import { describeDocument, type DocumentLook, documentTitle } from '@/lib/document-standing';
import { whenOnline } from '@/lib/when-online';
import type { DocumentPlace } from '@/stores/upload-queue';
import { documentIcons } from './document-icons';

const tones: Record<DocumentLook['tag'], Signal> = {
  uploaded: 'waiting',
  verified: 'good',
  rejected: 'wrong',
  none: 'neutral',
  needed: 'wrong',
  queued: 'waiting',
  expiring: 'wrong',
  uncertain: 'waiting',
  lapsed: 'neutral',
  delivered: 'good',
  included: 'neutral',
  arranged: 'neutral',
  ordered: 'waiting',
  other_booking: 'waiting',
  visa_refused: 'wrong',
};

export function DocumentTag({ state }: { state: DocumentLook['tag'] }): ReactElement {
  const { t } = useTranslation('documents');
  return <Tag label={t(`states.${state}`)} tone={tones[state]} />;
}

interface DocumentRowProps {
  place: DocumentPlace;
  document: TravelDocument | undefined;
  check: ReadinessCheck | undefined;
  onOpen: () => void;
  onCorrect: () => void;
  onUpload: () => void;
}

export function DocumentRow({ place, document, check, onOpen, onCorrect, onUpload }: DocumentRowProps): ReactElement {
  const { t } = useTranslation(['documents', 'catalog']);
  const { tag, caption, trouble } = describeDocument(document, check, useToday());
  const replace = {
    label: t('replace'),
    accessibilityLabel: t('replaceNamed', { title: documentTitle(place, document?.label) }),
    onPress: onUpload,
  };

  function below(): ReactElement | null {
    if (trouble) {
      return (
        <Notice flat tone={tag === 'uncertain' ? 'waiting' : 'wrong'} body={trouble} action={replace}>
          {tag !== 'rejected' && (
            <Row paddingY="xs">
              <Button variant="link" label={t('correct')} onPress={whenOnline(onCorrect)} />
            </Row>
          )}
        </Notice>
      );
    }
    return check?.orderId ? (
      <Row>
        <Button
          small
          variant="outline"
          label={t('visa.open')}
          onPress={() => router.push(`/orders/${check.orderId}`)}
        />
      </Row>
    ) : null;
  }

  return (
    <ListRow
      icon={documentIcons[place.type]}
      title={document?.label || t(`catalog:documents.${place.type}`)}
      chevron={!document}
      subtitle={caption}
      trailing={<DocumentTag state={tag} />}
      onPress={document ? onOpen : onUpload}
    >
      {below()}
    </ListRow>
  );
}
