import { sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Header, IconButton, Layer, NotLoaded, Skeleton } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { type PrivateFile, useKeptFile, useSaveFile } from '@/hooks/account/use-private-files';
import { ZoomablePicture } from './ZoomablePicture';

/** A private picture or PDF, filling its parent. */
export function FileView({ file }: { file: PrivateFile }): ReactElement {
  const { PdfView } = useServices();
  const kept = useKeptFile(file);
  const Contents = file.mediaType.startsWith('image/') ? ZoomablePicture : PdfView;
  if (kept.data) return <Contents key={file.id} uri={kept.data} title={file.title} />;
  return (
    <Column grow padding="lg" justify="center">
      <NotLoaded query={kept} skeleton={<Skeleton height={sizes.heroWide} radius="control" />} />
    </Column>
  );
}

/** The same over the whole screen, for as long as it is mounted. */
export function FileViewer({ file, onClose }: { file: PrivateFile; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['files', 'kit']);
  const insets = useSafeAreaInsets();
  const saving = useSaveFile();
  return (
    <Layer label={file.title} onClose={onClose}>
      <Column grow gap="none" ground="white" style={{ paddingBottom: insets.bottom }}>
        <Header
          title={file.title}
          left={<IconButton icon="close" label={t('kit:close')} onPress={onClose} />}
          actions={
            <IconButton
              icon="download-outline"
              label={t('save')}
              disabled={saving.isPending}
              onPress={() => saving.mutate(file)}
            />
          }
        />
        <FileView file={file} />
      </Column>
    </Layer>
  );
}
