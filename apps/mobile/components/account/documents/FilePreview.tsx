import { sizes } from '@sesafar/design-tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconDisc, Picture, ProgressBar, Row, Text } from '@/components/ui';
import type { PickedFile } from '@/platform/types/file-picker';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

interface FilePreviewProps {
  file: PickedFile;
  /** From 0 to 1, while the file is being sent. */
  progress?: number;
  onChange: () => void;
}

export function FilePreview({ file, progress, onChange }: FilePreviewProps): ReactElement {
  const { t } = useTranslation('upload');
  const [brokenUri, setBrokenUri] = useState<string>();
  const isPicture = file.mimeType.startsWith('image/') && file.uri !== brokenUri;
  const sending = progress !== undefined;
  const size =
    file.sizeBytes < MEGABYTE
      ? t('kilobytes', { size: Math.ceil(file.sizeBytes / KILOBYTE) })
      : t('megabytes', { size: file.sizeBytes / MEGABYTE });
  return (
    <Card variant="pale">
      {isPicture && (
        <Picture
          source={{ uri: file.uri }}
          alt={t('preview')}
          height={sizes.hero}
          contentFit="contain"
          cachePolicy="none"
          onError={() => setBrokenUri(file.uri)}
        />
      )}
      <Row gap="md">
        {!isPicture && <IconDisc icon="document-text" />}
        <Column grow gap="xxs">
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="caption" tone="muted">
            {sending ? `${t('sending')} ${size}` : size}
          </Text>
        </Column>
        <Button
          small
          variant="outline"
          label={t('change')}
          accessibilityLabel={t('changeFile')}
          disabled={sending}
          onPress={onChange}
        />
      </Row>
      {sending && <ProgressBar label={t('sending')} fraction={progress} />}
    </Card>
  );
}
