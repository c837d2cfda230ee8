import type { TravelDocument } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileViewer } from '@/components/account/files/FileViewer';
import {
  ActionButton,
  Button,
  Card,
  CardList,
  ConfirmDialog,
  FactRow,
  Picture,
  Row,
  Sheet,
  Skeleton,
} from '@/components/ui';
import { useDocumentCheck } from '@/hooks/account/use-document-checks';
import { scanOf } from '@/hooks/account/use-documents';
import { type PrivateFile, useKeptFile } from '@/hooks/account/use-private-files';
import { useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-trips';
import { formatDate } from '@/lib/dates';
import { describeDocument } from '@/lib/document-standing';
import { whenOnline } from '@/lib/when-online';
import { CorrectionSheet } from './CorrectionSheet';
import { hasDetails } from './DocumentFields';
import { DocumentTag } from './DocumentRow';

interface DocumentSheetProps {
  document: TravelDocument;
  title: string;
  onReplace: () => void;
  onClose: () => void;
}

function Thumbnail({ scan, onPress }: { scan: PrivateFile; onPress: () => void }): ReactElement | null {
  const { data: uri, isError } = useKeptFile(scan);
  if (isError) return null;
  return (
    <Card variant="pale" aria-label={scan.title} onPress={onPress}>
      {uri ? (
        <Picture source={{ uri }} height={sizes.hero} contentFit="contain" cachePolicy="none" />
      ) : (
        <Skeleton height={sizes.hero} />
      )}
    </Card>
  );
}

/** One document on file, and all that can be done with it. It shows for as long as it is mounted. */
export function DocumentSheet({ document, title, onReplace, onClose }: DocumentSheetProps): ReactElement {
  const { t } = useTranslation(['documents', 'upload']);
  const [view, setView] = useState<'facts' | 'file' | 'correction'>('facts');
  const remove = useApiMutation('deleteDocument');
  const scan = scanOf(document, title);
  const { passportNo, issuedDate, expiryDate } = document;
  const { tag } = describeDocument(document, useDocumentCheck()(document.travellerId, document.type), useToday());

  if (view === 'file') return <FileViewer file={scan} onClose={() => setView('facts')} />;
  if (view === 'correction') return <CorrectionSheet document={document} title={title} onClose={onClose} />;

  const footer = (
    <Row wrap>
      <Button grow variant="outline" icon="swap-horizontal" label={t('replace')} onPress={onReplace} />
      <Button grow icon="expand" label={t('view')} onPress={() => setView('file')} />
    </Row>
  );
  return (
    <Sheet visible title={title} footer={footer} onClose={onClose}>
      {scan.mediaType.startsWith('image/') && <Thumbnail scan={scan} onPress={() => setView('file')} />}
      <CardList>
        <FactRow label={t('state')} value={<DocumentTag state={tag} />} />
        {passportNo ? <FactRow label={t('upload:passportNo')} value={passportNo} /> : null}
        {issuedDate ? <FactRow label={t('upload:issuedDate')} value={formatDate(issuedDate)} /> : null}
        {expiryDate ? <FactRow label={t('upload:expiryDate')} value={formatDate(expiryDate)} /> : null}
        <FactRow label={t('sent')} value={formatDate(document.createdAt)} />
      </CardList>
      <Row wrap gap="md" justify="between" paddingY="xs">
        {hasDetails(document.type) && (
          <Button
            small
            variant="outline"
            icon="create-outline"
            label={t('correct')}
            onPress={whenOnline(() => setView('correction'))}
          />
        )}
        <ActionButton
          small
          variant="dangerOutline"
          icon="trash-outline"
          label={t('remove.action')}
          done={t('remove.done')}
        >
          {({ dialog, follow }) => (
            <ConfirmDialog
              {...dialog}
              danger
              title={t('remove.title')}
              body={t('remove.body', { title })}
              confirmLabel={t('remove.confirm')}
              onConfirm={() => follow(remove.mutateAsync({ id: document.id }).then(onClose))}
            />
          )}
        </ActionButton>
      </Row>
    </Sheet>
  );
}
