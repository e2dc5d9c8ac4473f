import fc from 'fast-check';
import { formatTimecode, readTimecode } from './timecode';

it.each([
  ['1:23', 83],
  ['1.23', 83],
  ['１：２３', 83],
  [' 83 ', 83],
  ['1:04:00', 3840],
  ['64:00', 3840],
  ['1h2m3s', 3723],
  ['', null],
  ['1:60', null],
  ['1:75:00', null],
  ['-5', null],
  ['soon', null],
])('reads %j as %j', (text, seconds) => expect(readTimecode(text)).toBe(seconds));

it('reads back every time that it writes', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), (seconds) => readTimecode(formatTimecode(seconds)) === seconds),
    { seed: 83 },
  );
});
