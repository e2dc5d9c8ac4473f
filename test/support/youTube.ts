/**
 * A double of YouTube's published IFrame API, with a clock in place of a picture. It runs in the
 * embed's page. A video id such as `error000150` fails with that code, and `neverReady0` hangs.
 */
function installDouble() {
  const [ENDED, PLAYING, PAUSED, CUED] = [0, 1, 2, 5];
  const DURATION = 218;
  function Player(elementId, options) {
    const { videoId, playerVars, events } = options;
    let [state, rate, position, since] = [CUED, 1, playerVars.start, 0];
    const now = () =>
      Math.min(DURATION, position + (state === PLAYING ? ((Date.now() - since) / 1000) * rate : 0));
    const enter = (next, at = now()) => {
      const changed = next !== state;
      [state, position, since] = [next, at, Date.now()];
      if (changed) events.onStateChange({ target: player, data: state });
    };
    // The real player is in another frame, so no command takes effect at once.
    const later = (command) => (value) => void setTimeout(() => command(value), 30);
    const player = {
      playVideo: later(() => enter(PLAYING)),
      pauseVideo: later(() => state === PLAYING && enter(PAUSED)),
      seekTo: later((seconds) => enter(state === PAUSED ? PAUSED : PLAYING, seconds)),
      setPlaybackRate: later((wanted) => {
        enter(state);
        rate = wanted;
      }),
      getPlayerState: () => (now() === DURATION ? ENDED : state),
      getCurrentTime: () => (state === CUED ? 0 : now()),
      getDuration: () => DURATION,
      getPlaybackRate: () => rate,
      getAvailablePlaybackRates: () => [0.25, 0.5, 0.75, 1, 1.25, 1.5, 1.75, 2],
    };
    window.embed = { options, player };
    const code = Number(/^error(\d+)$/.exec(videoId)?.[1]);
    if (videoId !== 'neverReady0') setTimeout(() => events.onReady({ target: player }));
    if (code) setTimeout(() => events.onError({ target: player, data: code }));
    return player;
  }
  window.YT = { Player };
  window.onYouTubeIframeAPIReady();
}

/** Answers for the IFrame API with the double, and returns the requests as they come. */
export async function serveYouTube(page) {
  const requests = [];
  await page.route('https://www.youtube.com/iframe_api', (route) => {
    requests.push(route.request());
    return route.fulfill({ contentType: 'text/javascript', body: `(${installDouble})()` });
  });
  return requests;
}

/** What the double's player is doing, and the options it was made with. */
export const embedState = (page) =>
  page
    .frameLocator('iframe')
    .locator('body')
    .evaluate(() => ({
      options: window.embed?.options,
      time: window.embed?.player.getCurrentTime(),
      playing: window.embed?.player.getPlayerState() === 1,
      rate: window.embed?.player.getPlaybackRate(),
    }));
