import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Text } from '@/components/ui';
import { useServices } from '@/contexts/services';
import type { FilePicker, PickedFile } from '@/platform/types/file-picker';

interface FileChooserProps {
  onPicked: (file: PickedFile) => void;
  /** Told when the camera or a picker covers the app, and when it has gone again. */
  onCovered?: (covered: boolean) => void;
}

/** The ways to come by a file. A denied camera falls back to the file picker. */
export function FileChooser({ onPicked, onCovered }: FileChooserProps): ReactElement {
  const { t } = useTranslation('upload');
  const { takePhoto, choosePhoto, chooseFile } = useServices().filePicker;
  const [trouble, setTrouble] = useState<'cameraDenied' | 'unreadable'>();

  async function pick(open: FilePicker['takePhoto']): Promise<void> {
    onCovered?.(true);
    const picked = await open().catch(() => setTrouble('unreadable'));
    onCovered?.(false);
    if (picked === 'denied') {
      setTrouble('cameraDenied');
      await pick(chooseFile);
    } else if (picked) {
      onPicked(picked);
    }
  }

  return (
    <Column>
      {trouble && <Notice tone={trouble === 'unreadable' ? 'wrong' : 'neutral'} body={t(trouble)} />}
      <Button icon="camera" label={t('takePhoto')} onPress={() => void pick(takePhoto)} />
      {choosePhoto && (
        <Button variant="outline" icon="images" label={t('choosePhoto')} onPress={() => void pick(choosePhoto)} />
      )}
      <Button variant="outline" icon="folder" label={t('chooseFile')} onPress={() => void pick(chooseFile)} />
      <Text variant="caption" tone="muted" align="center">
        {t('limits')}
      </Text>
    </Column>
  );
}
