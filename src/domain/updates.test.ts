import fc from 'fast-check';
import { updateFor } from './updates';

const PUBLISHED = { minimum: '1.9.0', latest: '1.10.0' };

test.each([
  ['1.8.12', { version: '1.10.0', required: true }],
  ['1.9.0', { version: '1.10.0', required: false }],
  ['1.10.0-beta.1', { version: '1.10.0', required: false }],
  ['1.10', null],
  ['1.10.0', null],
  ['2.0.0', null],
  ['', null],
])('version %j is compared as a version', (installed, update) => {
  expect(updateFor(installed, PUBLISHED)).toEqual(update);
});

test.each([
  undefined,
  '<html>',
  { minimum: '2.0.0' },
  { minimum: 2, latest: 3 },
  { minimum: 'soon', latest: '2.0.0' },
  { minimum: '20.0.0', latest: '2.0.0' },
])('the malformed answer %j blocks nobody', (answer) => {
  expect(updateFor('1.0.0', answer)).toBeNull();
});

test('whatever is published, installing the offered version ends the prompts', () => {
  const version = fc.oneof(
    fc.stringMatching(/^\d{1,2}\.\d{1,2}\.\d{1,2}$/),
    fc.stringMatching(/^[0-9.vx*+a-]{0,12}$/),
  );
  fc.assert(
    fc.property(version, fc.record({ minimum: version, latest: version }), (installed, answer) => {
      const updated = updateFor(installed, answer)?.version ?? installed;
      expect(updateFor(updated, answer)).toBeNull();
    }),
    { seed: 5, numRuns: 2000 },
  );
});
