import { sizes, widths } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FileViewer } from '@/components/account/files/FileViewer';
import { Card, IconDisc, Picture, Row, Text } from '@/components/ui';
import { type PrivateFile, useKeptFile } from '@/hooks/account/use-private-files';

const kindOf = (mediaType: string): 'photo' | 'pdf' => (mediaType.startsWith('image/') ? 'photo' : 'pdf');

/** Stands for a file that has no picture to show. */
export function AttachmentLabel({ mediaType, onPress }: { mediaType: string; onPress?: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const kind = kindOf(mediaType);
  return (
    <Card padding="sm" style={styles.frame} onPress={onPress}>
      <Row>
        <IconDisc icon={kind === 'photo' ? 'image' : 'document-text'} />
        <Text variant="label">{t(kind)}</Text>
      </Row>
    </Card>
  );
}

function Thumbnail({ file, onPress }: { file: PrivateFile; onPress: () => void }): ReactElement {
  const { data: uri } = useKeptFile(file);
  if (!uri) return <AttachmentLabel mediaType={file.mediaType} onPress={onPress} />;
  return (
    <Card padding="none" aria-label={file.title} style={styles.frame} onPress={onPress}>
      <Picture source={{ uri }} height={sizes.hero} cachePolicy="none" />
    </Card>
  );
}

interface AttachmentProps {
  route: 'getChatAttachment' | 'getTicketAttachment';
  /** Of the chat or the ticket. */
  id: string;
  fileKey: string;
  mediaType: string;
  /** Someone else's papers must not stay on an admin's or a partner's device. */
  temporary: boolean;
}

export function Attachment({ route, id, fileKey, mediaType, temporary }: AttachmentProps): ReactElement {
  const { t } = useTranslation('chat');
  const [open, setOpen] = useState(false);
  const kind = kindOf(mediaType);
  const file: PrivateFile = {
    id: `chat-${fileKey}`,
    title: t(kind),
    mediaType,
    temporary,
    download: (api) => api[route]({ id, key: fileKey }),
  };
  return (
    <>
      {kind === 'photo' ? (
        <Thumbnail file={file} onPress={() => setOpen(true)} />
      ) : (
        <AttachmentLabel mediaType={mediaType} onPress={() => setOpen(true)} />
      )}
      {/* A photo leaves the device with its thumbnail, which outlasts the viewer. */}
      {open && <FileViewer file={{ ...file, temporary: temporary && kind === 'pdf' }} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ frame: { width: widths.card, maxWidth: '100%' } });
