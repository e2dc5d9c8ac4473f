import fc from 'fast-check';
import { Refusal } from '../refusal';
import { linkAt, linkOf, readVideoLink, videoKey } from './videoLink';

const ID = 'aB3dE6gH9jK';
const keyOf = (text) => videoKey(readVideoLink(text));

it.each([
  [`https://www.youtube.com/watch?v=${ID}`, 'youtube', ID, 0],
  [`https://youtu.be/${ID}?t=20`, 'youtube', ID, 20],
  [`https://youtu.be/${ID}?si=share123`, 'youtube', ID, 0],
  [`https://www.youtube.com/live/${ID}?t=9050s`, 'youtube', ID, 9050],
  [`https://www.youtube.com/shorts/${ID}`, 'youtube', ID, 0],
  [`https://www.youtube.com/watch?v=${ID}&t=1h2m3s`, 'youtube', ID, 3723],
  [`HTTPS://M.YOUTUBE.COM/watch?list=PL1&v=${ID}#t=1m23s`, 'youtube', ID, 83],
  [`https://www.youtube-nocookie.com/embed/${ID}?start=83`, 'youtube', ID, 83],
  [`youtu.be/${ID}?t=soon`, 'youtube', ID, 0],
  [`Watch this <https://youtu.be/${ID}?t=5> now`, 'youtube', ID, 5],
  ['https://www.twitch.tv/videos/1234567890?t=2h5m9s', 'twitch', '1234567890', 7509],
  ['https://www.twitch.tv/venue/clip/Big-Parry_1', 'twitch', 'Big-Parry_1', 0],
  ['https://example.com/sets/final.mp4', 'media', '', 0],
  ['https://example.com/final.mp4?t=99#t=83', 'media', '', 83],
  [`https://youtube.com.example.com/watch?v=${ID}`, 'media', '', 0],
])('reads %s', (text, kind, id, startSec) => {
  expect(readVideoLink(text)).toMatchObject({ kind, id, startSec });
});

it.each([
  ['ftp://example.com/final.mp4', 'queue.badLink'],
  ['javascript:void(0)', 'queue.badLink'],
  ['https://', 'queue.badLink'],
  ['', 'queue.badLink'],
  ['https://www.youtube.com/playlist?list=PL1', 'queue.notOneVideo'],
  ['https://www.youtube.com/embed/videoseries?list=PL1', 'queue.notOneVideo'],
  [`https://youtu.be/${ID}x`, 'queue.notOneVideo'],
  ['https://www.twitch.tv/venue', 'queue.notOneVideo'],
])('refuses %j', (uri, reason) => {
  expect(() => readVideoLink(uri)).toThrow(reason);
  expect(linkOf({ source: 'link', uri })).toBeNull();
});

it('tells media links apart by all but their tracking', () => {
  const key = keyOf('https://example.com/v?id=1&q=hd');
  expect(keyOf('http://example.com/v?q=hd&utm_source=chat&id=1#t=5')).toBe(key);
  expect(keyOf('https://example.com/v?id=2&q=hd')).not.toBe(key);
});

it('finds the same video and second under every shape of link, and links back to them', () => {
  const shapes = [
    'youtu.be/ID?',
    'www.youtube.com/watch?v=ID&',
    'm.youtube.com/watch?app=m&v=ID&',
    'youtube.com/live/ID?',
    'youtube.com/shorts/ID/?',
  ];
  fc.assert(
    fc.property(
      fc.stringMatching(/^[\w-]{11}$/),
      fc.constantFrom(...shapes),
      fc.string(),
      fc.nat(100_000),
      fc.boolean(),
      (id, shape, tracking, startSec, inMinutes) => {
        const time = inMinutes ? `${Math.floor(startSec / 60)}m${startSec % 60}s` : startSec;
        const link = readVideoLink(
          `https://${shape.replace('ID', id)}si=${encodeURIComponent(tracking)}&t=${time}`,
        );
        expect(link).toMatchObject({ kind: 'youtube', id, startSec });
        expect(videoKey(link)).toBe(keyOf(`https://youtu.be/${id}`));
        expect(readVideoLink(linkAt(link, startSec))).toEqual(link);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});

it('either refuses any text or gives an http(s) link that reads the same again', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'https://',
      'youtu.be/',
      'twitch.tv/',
      'videos/',
      'clip/',
      'a.b/',
      '?t=',
      '#t=',
      '%',
      ID,
      '9'.repeat(900),
      '.'.repeat(900),
    ),
    fc.string({ unit: 'binary' }),
    fc.webUrl({ withQueryParameters: true, withFragments: true }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const uri = pieces.join('');
      const link = linkOf({ source: 'link', uri });
      if (!link) return expect(() => readVideoLink(uri)).toThrow(Refusal);
      expect(link.url).toMatch(/^https?:\/\//);
      expect(keyOf(link.url)).toBe(videoKey(link));
    }),
    { seed: 6, numRuns: 1000 },
  );
});
