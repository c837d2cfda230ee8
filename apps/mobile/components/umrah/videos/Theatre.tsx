import { useIsFocused } from '@react-navigation/native';
import type { Video } from '@sesafar/contract';
import { radii, space, widths } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  Header,
  IconButton,
  PageWidthContext,
  Row,
  Scroll,
  Text,
  useDocumentTitle,
  useWide,
} from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useFullScreen } from '@/stores/full-screen';
import { Player, VIDEO_SHAPE } from './Player';

interface TheatreProps {
  video: Video;
  onReload: () => void;
  children: ReactNode;
}

/** A page of its own making: the player keeps its place in the tree, so full screen does not restart the video. */
export function Theatre({ video, onReload, children }: TheatreProps): ReactElement {
  const { t } = useTranslation('videos');
  const { takeFullScreen } = useServices();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const [focused, onScreen] = [useIsFocused(), useOnScreen()];
  const [wantsFull, setWantsFull] = useState(false);
  const [tries, setTries] = useState(0);
  const full = wantsFull && focused;
  // A stream would use data in a pocket. A recording stays while the app is away, to keep its place.
  const playing = video.kind === 'live' ? onScreen : focused;
  useDocumentTitle(video.title);
  useEffect(() => {
    if (!full) return;
    useFullScreen.setState(true);
    const giveBack = takeFullScreen(() => setWantsFull(false));
    return () => {
      giveBack();
      useFullScreen.setState(false);
    };
  }, [full, takeFullScreen]);

  function retry(): void {
    setTries(tries + 1);
    onReload();
  }

  return (
    <Column grow gap="none" ground="paper">
      {!full && <Header title={t(`kind.${video.kind}`)} back="/umrah/videos" />}
      <Row role="main" grow align="stretch" gap="none" style={!full && [styles.page, { paddingBottom: insets.bottom }]}>
        <Column grow gap="none">
          <Column grow={full} ground="black" style={!full && [styles.inPage, wide && styles.onDesk]}>
            <View style={full ? styles.whole : styles.framed}>
              {playing && <Player key={tries} url={video.playerUrl} title={video.title} onRetry={retry} />}
            </View>
          </Column>
          {full ? (
            <View style={[styles.back, { top: insets.top, left: insets.left }]}>
              <IconButton
                variant="cream"
                icon="arrow-back"
                label={t('leaveFullScreen')}
                onPress={() => setWantsFull(false)}
              />
            </View>
          ) : (
            <PageWidthContext value="wide">
              <Scroll>
                <Column gap="xs">
                  <Text variant="title" level={2}>
                    {video.title}
                  </Text>
                  {video.description ? <Text tone="muted">{video.description}</Text> : null}
                </Column>
                <Row wrap gap="md">
                  <Button grow icon="expand" label={t('fullScreen')} onPress={() => setWantsFull(true)} />
                  <Button grow variant="outline" icon="refresh" label={t('reload')} onPress={retry} />
                </Row>
                {!wide && children}
              </Scroll>
            </PageWidthContext>
          )}
        </Column>
        {wide && !full && children ? (
          <View style={styles.aside}>
            <Scroll>{children}</Scroll>
          </View>
        ) : null}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: widths.content, alignSelf: 'center' },
  // Leaves the buttons in reach in a low window.
  inPage: { maxHeight: '60%' },
  onDesk: { margin: space.lg, marginBottom: 0, borderRadius: radii.banner, overflow: 'hidden' },
  aside: { width: widths.listPane },
  framed: { width: '100%', aspectRatio: VIDEO_SHAPE, alignSelf: 'center', flexShrink: 1 },
  whole: { flex: 1 },
  back: { position: 'absolute', margin: space.md },
});
