import type { SurahSummary } from '@sesafar/companion';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmDialog, ProgressBar, Row, Tag, Text } from '@/components/ui';
import { useRecitationFolder, useSavedPart } from '@/hooks/umrah/use-recitation';
import { useSettled } from '@/hooks/umrah/use-settled';
import { dotted, formatNumber } from '@/lib/figures';
import { removeSaved, wantSaved } from '@/lib/umrah/saved-recitation';

const formatSize = (bytes: number): string => `${formatNumber(Math.max(0.1, bytes / 1e6))}\u00a0MB`;

/** A surah or a juz: its size, how much of it is on the device, and the ways to save or remove it. */
export function SavedPartCard({ name, surahs }: { name: string; surahs: SurahSummary[] }): ReactElement {
  const { t } = useTranslation('recitation', { keyPrefix: 'saving' });
  const folder = useRecitationFolder();
  const { status, done, total, savedBytes, expectedBytes } = useSavedPart(surahs);
  const [asking, setAsking] = useState(false);
  const removing = useMutation({ mutationFn: () => removeSaved(folder, surahs), onSuccess: () => setAsking(false) });
  const [isComplete, isWanted] = [status === 'complete', status === 'saving' || status === 'waiting'];
  const settled = useSettled(isWanted);
  const size = isComplete ? formatSize(savedBytes) : expectedBytes && t('about', { size: formatSize(expectedBytes) });
  const action = (key: 'save' | 'resume' | 'pause' | 'remove'): { label: string; accessibilityLabel: string } => ({
    label: t(key),
    accessibilityLabel: `${t(key)} ${name}`,
  });

  return (
    <Card role="group" aria-label={name}>
      <Row wrap justify="between">
        <Text strong>{name}</Text>
        {isComplete && <Tag tone="good" icon="checkmark" label={t('complete')} />}
        {status === 'waiting' && <Tag tone="waiting" icon="cloud-offline" label={t('waiting')} />}
      </Row>
      <Text variant="small" tone="muted">
        {dotted(t(isComplete || status === 'none' ? 'ayahs' : 'progress', { done, total }), size || null)}
      </Text>
      {!isComplete && status !== 'none' && <ProgressBar label={name} fraction={done / total} />}
      <Row wrap gap="md" paddingY="xs">
        {isWanted && (
          <Button
            small
            variant="outline"
            icon="pause"
            {...action('pause')}
            disabled={!settled}
            onPress={() => wantSaved(surahs, false)}
          />
        )}
        {!isWanted && !isComplete && (
          <Button
            small
            icon="download-outline"
            {...action(done ? 'resume' : 'save')}
            onPress={() => wantSaved(surahs, true)}
          />
        )}
        {!isWanted && done > 0 && (
          <Button small variant="outline" icon="trash-outline" {...action('remove')} onPress={() => setAsking(true)} />
        )}
      </Row>
      <ConfirmDialog
        danger
        visible={asking}
        title={t('removeTitle', { name })}
        body={t('removeBody')}
        confirmLabel={t('remove')}
        busy={removing.isPending}
        error={removing.isError ? t('removeFailed') : undefined}
        onConfirm={() => removing.mutate()}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
