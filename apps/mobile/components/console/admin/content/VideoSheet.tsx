import { type Video, videoDetails } from '@sesafar/contract';
import { videoKinds, videoScenes } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceChips, Field, FormSheet, Notice, Segments, TextField, useField } from '@/components/ui';
import { Player, VIDEO_SHAPE } from '@/components/umrah/videos/Player';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { toastError } from '@/lib/toast-error';
import { DeleteButton } from './DeleteButton';

const WHOLE_LINK = /^\s*(https?:\/\/|www\.)/i;

export function VideoSheet({ video, onClose }: { video?: Video; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['content', 'videos']);
  const form = useSchemaForm(
    videoDetails,
    video ?? { kind: 'guide', title: '', sourceId: '', description: '', scene: 'kaaba' },
  );
  const [add, update, remove] = [
    useApiMutation('addVideo'),
    useApiMutation('updateVideo'),
    useApiMutation('deleteVideo'),
  ];
  const preview = useApiMutation('previewVideo');
  const [kind, scene, sourceId] = [
    useField(form.control, 'kind'),
    useField(form.control, 'scene'),
    useField(form.control, 'sourceId'),
  ];
  const previewed = preview.variables?.sourceId === sourceId.value && preview.data;

  async function play(): Promise<void> {
    if (await form.trigger('sourceId')) preview.mutate({ sourceId: sourceId.value }, { onError: toastError });
  }

  return (
    <FormSheet
      form={form}
      title={t(video ? 'videos.edit' : 'videos.add')}
      submitLabel={t('save')}
      onSubmit={(details) => (video ? update.mutateAsync({ id: video.id, ...details }) : add.mutateAsync(details))}
      onClose={onClose}
    >
      <Segments
        label={t('kind')}
        options={videoKinds.map((value) => ({ value, label: t(`videos:kind.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <TextField label={t('titleField')} {...useField(form.control, 'title')} />
      <TextField
        label={t('videos.sourceId')}
        hint={t('videos.sourceHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...sourceId}
      />
      {WHOLE_LINK.test(sourceId.value) && <Notice flat tone="waiting" body={t('videos.wholeLink')} />}
      {previewed ? (
        <View style={{ aspectRatio: VIDEO_SHAPE }}>
          <Player url={previewed.playerUrl} title={t('preview')} onRetry={() => void play()} />
        </View>
      ) : (
        <Button
          variant="outline"
          icon="play"
          label={t('preview')}
          busy={preview.isPending}
          onPress={() => void play()}
        />
      )}
      <TextField multiline label={t('videos.description')} {...useField(form.control, 'description')} />
      <Field label={t('videos.scene')}>
        <ChoiceChips
          label={t('videos.scene')}
          options={videoScenes.map((value) => ({ value, label: t(`videos.scenes.${value}`) }))}
          value={scene.value}
          onChange={scene.onChange}
        />
      </Field>
      {video && <DeleteButton name={video.title} onDelete={() => remove.mutateAsync({ id: video.id }).then(onClose)} />}
    </FormSheet>
  );
}
