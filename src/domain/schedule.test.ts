import fc from 'fast-check';
import { dueAfter } from './schedule';

const DAY = 86_400_000;
const START = Date.UTC(2027, 0, 5, 12);
const right = (day) => ({ correct: true, reviewedAt: START + day * DAY });
const wrong = (day) => ({ ...right(day), correct: false });
const daysAway = (...reviews) => (dueAfter(reviews) - reviews.at(-1).reviewedAt) / DAY;

it('schedules nothing for a card never marked', () => {
  expect(dueAfter([])).toBeNull();
});

it('sends a known card further away each time', () => {
  expect(daysAway(right(0))).toBeGreaterThanOrEqual(1);
  expect(daysAway(right(0), right(3))).toBeGreaterThan(2 * daysAway(right(0)));
});

it('keeps a miss due until it is answered', () => {
  expect(daysAway(wrong(0))).toBeLessThan(0.01);
  expect(daysAway(right(0), right(3), wrong(20))).toBeLessThan(0.01);
  expect(daysAway(wrong(0), right(0.001))).toBeGreaterThanOrEqual(1);
});

it('survives reviews stamped by a wildly wrong clock', () => {
  const ends = [0, 8.64e15, 8.64e15].map((reviewedAt) => ({ correct: true, reviewedAt }));
  expect(() => dueAfter(ends)).not.toThrow();
});

it('reaches one later day whatever order the reviews arrive in', () => {
  const moment = fc.oneof(
    fc.nat(20).map((day) => START + day * DAY),
    fc.integer({ min: 0, max: 4e12 }),
  );
  const reviews = fc.array(fc.record({ correct: fc.boolean(), reviewedAt: moment }), {
    minLength: 1,
  });
  const rule = fc.property(reviews, (list) => {
    expect(dueAfter([...list].reverse())).toBe(dueAfter(list));
    expect(dueAfter(list)).toBeGreaterThan(Math.max(...list.map((review) => review.reviewedAt)));
  });
  fc.assert(rule, { seed: 7 });
});
