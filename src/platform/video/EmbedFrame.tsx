import { applicationId } from 'expo-application';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { openOutside } from '../openOutside';
import type { EmbedFrameProps } from './types';

/** YouTube refuses an embed without a referrer, and asks apps to send their id as one. */
const ORIGIN = `https://${applicationId}`.toLowerCase();

/** The player's own links, such as "Watch on YouTube", must not replace the page. */
function staysInside({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  if (isTopFrame === false || [ORIGIN, `${ORIGIN}/`, 'about:blank'].includes(url)) return true;
  openOutside(url);
  return false;
}

export function EmbedFrame({ page, label, onMessage, ref }: EmbedFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    command: (command) =>
      view.current?.injectJavaScript(`command(${JSON.stringify(command)}); true`),
  }));
  return (
    <WebView
      ref={view}
      aria-label={label}
      source={{ html: page(ORIGIN), baseUrl: ORIGIN }}
      originWhitelist={['*']}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onShouldStartLoadWithRequest={staysInside}
      onOpenWindow={(event) => openOutside(event.nativeEvent.targetUrl)}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
    />
  );
}
