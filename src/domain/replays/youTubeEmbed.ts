import { RATES, type Playback, type VideoFailure } from './playback';

/** YouTube requires its player to be at least this wide and this high. */
export const EMBED_MIN_SIZE = 200;

/** A call on the IFrame API's player. */
export type EmbedCommand = {
  [Method in 'playVideo' | 'pauseVideo' | 'seekTo' | 'setPlaybackRate']: [
    Method,
    ...Parameters<YT.Player[Method]>,
  ];
}['playVideo' | 'pauseVideo' | 'seekTo' | 'setPlaybackRate'];

type EmbedMessage =
  | { type: 'status'; state: number; time: number; duration: number; rate: number; rates: number[] }
  | { type: 'error'; code?: number }
  | { type: 'blocked' };

const STATE = { unstarted: -1, ended: 0, playing: 1, buffering: 3, cued: 5 };

const FAILURES: Record<number, VideoFailure> = {
  2: 'removed',
  5: 'unplayable',
  100: 'removed',
  101: 'embedForbidden',
  150: 'embedForbidden',
};

/**
 * The page that holds YouTube's player, in an iframe or a WebView alike. It only relays: `command`
 * calls the player, and what the player says is posted out for `readEmbedMessage`.
 */
export function embedPage(videoId: string, startSec: number, origin: string): string {
  const options = JSON.stringify({
    videoId,
    width: '100%',
    height: '100%',
    playerVars: { origin, start: Math.floor(startSec), playsinline: 1, rel: 0 },
  }).replaceAll('<', '\\u003c');
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>html, body { height: 100%; margin: 0; overflow: hidden; background: black }</style>
<div id="player"></div>
<script>
  let player;
  const send = (message) => (window.ReactNativeWebView || parent).postMessage(JSON.stringify(message));
  const report = () => send({
    type: 'status',
    state: player.getPlayerState(),
    time: player.getCurrentTime() || 0,
    duration: player.getDuration() || 0,
    rate: player.getPlaybackRate() || 1,
    rates: player.getAvailablePlaybackRates() || [],
  });
  function command([method, ...values]) { player[method](...values); }
  function onYouTubeIframeAPIReady() {
    player = new YT.Player('player', { ...${options}, events: {
      onReady() { report(); setInterval(report, 100); },
      onStateChange: report,
      onError: (event) => send({ type: 'error', code: event.data }),
      onAutoplayBlocked: () => send({ type: 'blocked' }),
    } });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="send({ type: 'error' })"></script>`;
}

function playbackIn(message: EmbedMessage): Partial<Playback> {
  if (message.type === 'blocked') return { needsTap: true, playing: false };
  if (message.type === 'error') {
    return { failure: message.code ? (FAILURES[message.code] ?? 'embedRejected') : 'unreachable' };
  }
  const { state, time, duration, rate, rates } = message;
  return {
    ready: true,
    duration,
    rate,
    rates: RATES.filter((offered) => rates.includes(offered)),
    ended: state === STATE.ended,
    // Buffering happens both playing and paused, and the clock reads 0 until the first start.
    ...(state !== STATE.buffering && { playing: state === STATE.playing }),
    ...(state !== STATE.unstarted && state !== STATE.cued && { time, needsTap: false }),
  };
}

/** What a message from the page says about playback. One that is not ours says nothing. */
export function readEmbedMessage(text: string): Partial<Playback> {
  try {
    return playbackIn(JSON.parse(text) as EmbedMessage);
  } catch {
    return {};
  }
}
