import type { TravelDocument, Traveller } from '@sesafar/contract';
import { documentTypes, wantsDocument, type DocumentType } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, IconText, Section } from '@/components/ui';
import { useDocumentCheck } from '@/hooks/account/use-document-checks';
import { documentTitle } from '@/lib/document-standing';
import { useUploadQueue } from '@/stores/upload-queue';
import { CorrectionSheet } from './CorrectionSheet';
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
  const checkOf = useDocumentCheck();
  const queue = useUploadQueue(({ uploads }) => uploads).filter((upload) => upload.traveller.id === traveller.id);
  const [sheet, setSheet] = useState<{
    kind: 'facts' | 'correction' | 'upload';
    type: DocumentType;
    id?: string | null;
  }>();
  const opened = documents.find(({ id }) => id === sheet?.id);
  const close = (): void => setSheet(undefined);
  const about = opened && {
    document: opened,
    title: documentTitle({ traveller, ...opened }, opened.label),
    onClose: close,
  };

  function rowsOf(type: DocumentType): ReactElement[] {
    const check = checkOf(traveller.id, type);
    const row = (document?: TravelDocument): ReactElement => (
      <DocumentRow
        key={document?.id ?? type}
        place={{ traveller, type }}
        document={document}
        check={check}
        onOpen={() => setSheet({ kind: 'facts', type, id: document?.id })}
        onCorrect={() => setSheet({ kind: 'correction', type, id: document?.id })}
        onUpload={() => setSheet({ kind: 'upload', type, id: document?.id })}
      />
    );
    const queued = queue.filter((each) => each.type === type);
    // A rejected one that is about to be replaced has nothing more to say.
    const filed = documents.filter(
      ({ id, ...each }) =>
        each.type === type && !(each.state === 'rejected' && queued.some(({ replaces }) => replaces === id)),
    );
    const rows = [
      ...filed.map((each) => row(each)),
      ...queued.map((each) => (
        <QueuedRow key={each.id} upload={each} onUpload={() => setSheet({ kind: 'upload', type, id: each.replaces })} />
      )),
    ];
    return rows.length === 0 && (type !== 'other' || wantsDocument(check)) ? [row()] : rows;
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
          onPress: () => setSheet({ kind: 'upload', type: 'other', id: null }),
        }}
      >
        {others.length > 0 && <CardList>{others}</CardList>}
      </Section>
      {about && sheet?.kind === 'facts' && (
        <DocumentSheet {...about} onReplace={() => setSheet({ ...sheet, kind: 'upload' })} />
      )}
      {about && sheet?.kind === 'correction' && <CorrectionSheet {...about} />}
      {sheet?.kind === 'upload' && (
        <UploadSheet traveller={traveller} type={sheet.type} otherId={sheet.id} onClose={close} />
      )}
    </>
  );
}
