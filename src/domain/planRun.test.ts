import { atStep, endOf, oncePerDrill, placeIn, secondsInto, startRun, withPause } from './planRun';

const step = (drillId, minutes = 1) => ({ drillId, name: drillId, minutes });
const run = startRun([step('a'), step('b')], 0);
const placeAt = (of, seconds) => placeIn(of, secondsInto(of, seconds * 1000));

it.each([
  [0, 0, 60],
  [0.9, 0, 60],
  [59.9, 0, 1],
  [60, 1, 60],
  [90, 1, 30],
  [120, 2, 0],
  [86_400, 2, 0],
  [-3600, 0, 60],
])('after %d s is on step %d with %d s left', (seconds, index, secondsLeft) => {
  expect(placeAt(run, seconds)).toEqual({ index, secondsLeft });
});

it('stands still while paused', () => {
  const paused = withPause(run, true, 20_000);
  expect(placeAt(paused, 500)).toEqual({ index: 0, secondsLeft: 40 });
  const resumed = withPause(paused, false, 500_000);
  expect(placeAt(resumed, 510)).toEqual({ index: 0, secondsLeft: 30 });
  expect(endOf(resumed)).toBe(600_000);
});

it('gives a step that is skipped to its whole time, and goes back no further than the start', () => {
  expect(placeAt(atStep(run, 1, 5000), 5)).toEqual({ index: 1, secondsLeft: 60 });
  expect(placeAt(atStep(run, -1, 5000), 5)).toEqual({ index: 0, secondsLeft: 60 });
  expect(endOf(atStep(run, 2, 5000))).toBe(5000);
});

it('counts a repeated drill once', () => {
  expect(oncePerDrill([step('a'), step('b'), step('a')])).toEqual([step('a'), step('b')]);
});
