import type { Video } from '@sesafar/contract';
import { colors, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import type { VideoScene } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { art, categoryArt } from '@/assets/art';
import { Card, Column, Icon, ListRow, Picture, Tag, Text } from '@/components/ui';

const sceneArt: Record<VideoScene, number> = {
  kaaba: art.kaabaDay,
  nabawi: art.nabawiDusk,
  skyline: art.skylineDusk,
  mountain: categoryArt.guide,
  flight: art.flightDusk,
  dates: art.dates,
};

export function VideoTile({ video: { id, kind, title, scene } }: { video: Video }): ReactElement {
  const { t } = useTranslation('videos');
  return (
    <Card
      fill
      variant="outlined"
      padding="none"
      gap="none"
      aria-label={t('play', { title })}
      onPress={() => router.push(`/videos/${id}`)}
    >
      <View>
        <Picture source={sceneArt[scene]} aspectRatio={3 / 2} radius="none" />
        <View style={styles.play}>
          <Icon name="play" tone="inverse" />
        </View>
        {kind === 'live' && (
          <View style={styles.live}>
            <Tag label={t('kind.live')} icon="radio" tone="wrong" />
          </View>
        )}
      </View>
      <Column padding="md">
        <Text variant="label">{title}</Text>
      </Column>
    </Card>
  );
}

export function VideoRow({
  video,
  subtitle,
  onPress,
}: {
  video: Video;
  subtitle: string;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={<Picture source={sceneArt[video.scene]} size={sizes.target} />}
      title={video.title}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  play: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.sm,
    borderRadius: radii.round,
    borderWidth: strokes.outline,
    borderColor: colors.white,
    backgroundColor: colors.olive,
  },
  live: { position: 'absolute', top: space.sm, left: space.sm },
});
