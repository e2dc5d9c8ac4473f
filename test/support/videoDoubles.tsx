import { EventEmitter } from 'node:events';
import { useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';

/** The newest expo-video player, and the scripts injected into WebViews. Both are native code. */
export const natives = { player: null, injected: [] };

function makePlayer(source) {
  const events = new EventEmitter();
  const setPlaying = (isPlaying) => {
    player.playing = isPlaying;
    events.emit('playingChange', { isPlaying });
  };
  const player = {
    source,
    status: 'readyToPlay',
    currentTime: 0,
    duration: 4000,
    playing: false,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    addListener: (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  return (natives.player = player);
}

const mockVideo = {
  VideoView: View,
  useVideoPlayer: (source) => useMemo(() => makePlayer(source), [source]),
};

const mockWebView = {
  WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => natives.injected.push(script),
    }));
    return <View testID="WebView" {...props} />;
  },
};

jest.mock('expo-video', () => mockVideo);
jest.mock('react-native-webview', () => mockWebView);
