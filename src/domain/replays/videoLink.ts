import { Refusal } from '../refusal';
import { readTimecode } from '../timecode';

export interface VideoLink {
  kind: 'youtube' | 'twitch' | 'media';
  /** The site's id for the video. A media link has none. */
  id: string;
  startSec: number;
  /** The video's address, without a start time. */
  url: string;
}

type Video = Omit<VideoLink, 'startSec'>;

const LINK_LIMIT = 4000;
const LATEST_START = 1_000_000;
const YOUTUBE_HOST = /(^|\.)(youtube\.com|youtube-nocookie\.com|youtu\.be)$/;
const TWITCH_HOST = /(^|\.)twitch\.tv$/;
const SITE_WITHOUT_SCHEME = /^(\w+\.)?(youtube\.com|youtu\.be|twitch\.tv)\//i;
const FILE_WITH_SPACES = /^https?:\/\/[^?\n]*\.(mp4|m4v|mov|webm|mkv)$/i;
const TRACKING = /^(utm_.*|si|fbclid|gclid|igshid|igsh|feature|ref|ref_src)$/;

/** Finds the address in pasted text, which share sheets and chats wrap in words and brackets. */
function addressIn(text: string): URL {
  const words = FILE_WITH_SPACES.test(text) ? [text] : text.split(/[\s<>"]/);
  const address = words
    .map((word) => (SITE_WITHOUT_SCHEME.test(word) ? `https://${word}` : word))
    .find((word) => /^https?:\/\//i.test(word));
  try {
    return new URL(address ?? '');
  } catch {
    throw new Refusal('queue.badLink');
  }
}

function youTubeVideo({ hostname, pathname, searchParams }: URL): Video {
  const [, first = '', second] = pathname.split('/');
  const inPath = ['embed', 'v', 'watch', 'shorts', 'live'].includes(first) && second;
  const written = hostname.endsWith('youtu.be') ? first : inPath || searchParams.get('v');
  const id = /^[\w-]{11}(?![\w-])/.exec(written ?? '')?.[0];
  // These two embed paths happen to be as long as an id.
  if (!id || id === 'videoseries' || id === 'live_stream') throw new Refusal('queue.notOneVideo');
  return { kind: 'youtube', id, url: `https://youtu.be/${id}` };
}

function twitchVideo({ hostname, pathname, searchParams }: URL): Video {
  const broadcast =
    /^\/(?:videos|\w+\/v(?:ideo)?)\/(\d+)/.exec(pathname)?.[1] ??
    /^v?(\d+)$/.exec(searchParams.get('video') ?? '')?.[1];
  if (broadcast) {
    return { kind: 'twitch', id: broadcast, url: `https://www.twitch.tv/videos/${broadcast}` };
  }
  const clipPath = hostname.startsWith('clips.') ? /^\/(?!embed$)([\w-]+)/ : /\/clip\/([\w-]+)/;
  const clip = clipPath.exec(pathname)?.[1];
  if (!clip) throw new Refusal('queue.notOneVideo');
  return { kind: 'twitch', id: clip, url: `https://clips.twitch.tv/${clip}` };
}

/** A start time that cannot be read is no reason to refuse the video. */
function startIn(parameters: string): number {
  const written = /[?&#](?:t|start)=([\dhms:]+)/i.exec(parameters)?.[1];
  const seconds = readTimecode(written ?? '') ?? 0;
  return seconds <= LATEST_START ? seconds : 0;
}

/** Reads a link as people paste it, or throws a `Refusal` that says why not. */
export function readVideoLink(text: string): VideoLink {
  if (text.length > LINK_LIMIT) {
    throw new Refusal('invalid.tooLong', { length: text.length, limit: LINK_LIMIT });
  }
  const address = addressIn(text.trim());
  const { hostname, search, hash } = address;
  const startSec = startIn(search + hash);
  if (YOUTUBE_HOST.test(hostname)) return { ...youTubeVideo(address), startSec };
  if (TWITCH_HOST.test(hostname)) return { ...twitchVideo(address), startSec };
  // Another server's query is its own business, and may sign the link.
  address.hash = '';
  return { kind: 'media', id: '', url: address.href, startSec: startIn(hash) };
}

/** A replay's link. Null for a local file, and for an address that must not be opened. */
export function linkOf(replay: { source: string; uri: string }): VideoLink | null {
  try {
    return replay.source === 'link' ? readVideoLink(replay.uri) : null;
  } catch {
    return null;
  }
}

/** The same text for every link to one video, whatever its start time and tracking parameters. */
export function videoKey({ kind, url }: VideoLink): string {
  if (kind !== 'media') return url;
  const { host, pathname, searchParams } = new URL(url);
  const telling = [...searchParams].filter(([name]) => !TRACKING.test(name));
  return JSON.stringify([host, pathname, telling.sort()]);
}

/** The address that opens a video at a second. A Twitch clip always opens at its start. */
export function linkAt({ kind, url }: VideoLink, seconds: number): string {
  const whole = Math.floor(seconds);
  if (kind === 'media') return `${url}#t=${whole}`;
  if (kind === 'youtube') return `${url}?t=${whole}`;
  if (!url.includes('/videos/')) return url;
  return `${url}?t=${Math.floor(whole / 3600)}h${Math.floor(whole / 60) % 60}m${whole % 60}s`;
}
