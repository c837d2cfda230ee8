import type { TravelDocument, Traveller } from '@sesafar/contract';
import { type DocumentType, documentTypes } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, IconText, Section } from '@/components/ui';
import { useDocumentWants } from '@/hooks/use-trips';
import { documentTitle } from '@/lib/document-standing';
import { useUploadQueue } from '@/stores/upload-queue';
import { DocumentRow } from './DocumentRow';
import { DocumentSheet } from './DocumentSheet';
import { QueuedRow } from './QueuedRow';
import { UploadSheet } from './UploadSheet';

export function TravellerDocuments({
  traveller,
  documents,
}: {
  traveller: Traveller;
  documents: TravelDocument[];
}): ReactElement {
  const { t } = useTranslation(['documents', 'upload']);
  const wants = useDocumentWants().filter(({ travellerId }) => travellerId === traveller.id);
  const queue = useUploadQueue(({ uploads }) => uploads).filter((upload) => upload.traveller.id === traveller.id);
  const [uploading, setUploading] = useState<DocumentType>();
  const [openId, setOpenId] = useState<string>();
  const opened = documents.find(({ id }) => id === openId);

  function upload(type: DocumentType): void {
    setOpenId(undefined);
    setUploading(type);
  }

  function rowsOf(type: DocumentType): ReactElement[] {
    const row = (document?: TravelDocument): ReactElement => (
      <DocumentRow
        key={document?.id ?? type}
        place={{ traveller, type }}
        document={document}
        want={wants.find((want) => want.type === type)}
        onOpen={({ id }) => setOpenId(id)}
        onUpload={() => upload(type)}
      />
    );
    const queued = queue
      .filter((each) => each.type === type)
      .map((each) => <QueuedRow key={each.id} upload={each} onUpload={() => upload(type)} />);
    // A rejected one that is about to be replaced has nothing more to say.
    const filed = documents.filter(
      (each) => each.type === type && (type === 'other' || queued.length === 0 || each.state !== 'rejected'),
    );
    const rows = [...filed.map((each) => row(each)), ...queued];
    const hasPlace = type !== 'other' || wants.some((want) => want.type === type);
    return rows.length === 0 && hasPlace ? [row()] : rows;
  }

  const others = rowsOf('other');
  return (
    <>
      <CardList>{documentTypes.filter((type) => type !== 'other').flatMap(rowsOf)}</CardList>
      <IconText icon="lock-closed">{t('upload:privacy')}</IconText>
      <Section
        title={t('others.title')}
        hint={t('others.hint')}
        action={{
          icon: 'add',
          label: t('others.add'),
          accessibilityLabel: t('others.addNamed'),
          onPress: () => upload('other'),
        }}
      >
        {others.length > 0 && <CardList>{others}</CardList>}
      </Section>
      {opened && (
        <DocumentSheet
          document={opened}
          title={documentTitle({ traveller, type: opened.type })}
          onReplace={() => upload(opened.type)}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {uploading && <UploadSheet traveller={traveller} type={uploading} onClose={() => setUploading(undefined)} />}
    </>
  );
}
