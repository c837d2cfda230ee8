import { colors } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { useServices } from '@/contexts/services';
import type { VideoFrameProps } from '../types/video';

export function VideoFrame({ url, title, onLoaded, onFailed }: VideoFrameProps): ReactElement {
  const { apiUrl } = useServices();
  const playerSite = `${new URL(url).origin}/`;
  return (
    <WebView
      accessibilityLabel={title}
      // Embedded players refuse a request that names no https site, and a web view names none by itself.
      source={{ uri: url, headers: { Referer: `https://${new URL(apiUrl).hostname}/` } }}
      // The system's own full screen has no back control of ours.
      allowsInlineMediaPlayback
      allowsFullscreenVideo={false}
      mediaPlaybackRequiresUserAction={false}
      // Whatever this list leaves out would be handed to another app, so the check below decides alone.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.isTopFrame === false || request.url.startsWith(playerSite)}
      onLoad={onLoaded}
      onError={onFailed}
      onHttpError={onFailed}
      onRenderProcessGone={onFailed}
      onContentProcessDidTerminate={onFailed}
      scrollEnabled={false}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: colors.black } });
