import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SECOND_MS } from '@sesafar/rules';
import { Button, Column, Spinner, Text, useLargeText } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useOnline } from '@/hooks/use-online';

export const VIDEO_SHAPE = 16 / 9;
const HANGS_AFTER_MS = 20 * SECOND_MS;

interface PlayerProps {
  url: string | null;
  title: string;
  /** Starts it afresh, by giving it a new key. */
  onRetry: () => void;
}

function Trouble({ title, body, onRetry }: { title: string; body: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation('kit');
  const cramped = useLargeText();
  return (
    <ScrollView contentContainerStyle={styles.centred}>
      <Column role="alert" align="center" gap="sm" padding="lg">
        <Text variant={cramped ? 'label' : 'heading'} tone="inverse" align="center">
          {title}
        </Text>
        {!cramped && (
          <Text variant="small" tone="cream" align="center">
            {body}
          </Text>
        )}
        <Button variant="outline" icon="refresh" label={t('retry')} onPress={onRetry} />
      </Column>
    </ScrollView>
  );
}

function Playing({ url, title, onRetry }: PlayerProps): ReactElement {
  const { t } = useTranslation('videos');
  const { VideoFrame } = useServices();
  const [loaded, setLoaded] = useState(false);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(() => setFailed(true), HANGS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [loaded]);
  if (!url || failed) return <Trouble title={t('failed')} body={t(url ? 'failedWhy' : 'noPlayer')} onRetry={onRetry} />;
  return (
    <>
      <VideoFrame url={url} title={title} onLoaded={() => setLoaded(true)} onFailed={() => setFailed(true)} />
      {!loaded && (
        <Column justify="center" style={styles.waiting}>
          <Spinner size="xl" tone="cream" />
        </Column>
      )}
    </>
  );
}

/** Fills its parent with the video, or with why it cannot play. */
export function Player(props: PlayerProps): ReactElement {
  const { t } = useTranslation(['videos', 'errors']);
  const online = useOnline();
  return (
    <Column grow gap="none" ground="black">
      {online ? (
        <Playing key={props.url} {...props} />
      ) : (
        <Trouble title={t('errors:offline')} body={t('offline')} onRetry={props.onRetry} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  waiting: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
