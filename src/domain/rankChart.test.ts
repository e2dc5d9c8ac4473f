import fc from 'fast-check';
import { dayOf } from './days';
import { layOutChart, nearestMark } from './rankChart';

const chart = (rows, room = 5) =>
  layOutChart(
    rows.map(([date, points]) => ({ date, points })),
    room,
  );

it('spaces entries by the time between them', () => {
  const { marks } = chart([
    ['2027-01-01', 100],
    ['2027-01-02', 150],
    ['2027-01-11', 200],
  ]);
  expect(marks.map(({ x, y }) => [x, y])).toEqual([
    [0, 1],
    [0.1, 0.5],
    [1, 0],
  ]);
});

it('draws two equal entries of one day apart, under that one date', () => {
  const { marks, dayTicks, pointTicks } = chart([
    ['2027-06-15', 100],
    ['2027-06-15', 100],
  ]);
  expect(marks.map(({ x, y }) => [x, y])).toEqual([
    [0, 0.5],
    [1, 0.5],
  ]);
  expect(dayTicks.map(({ day }) => day)).toEqual(['2027-06-15']);
  expect(pointTicks.map(({ points }) => points)).toEqual([99, 100, 101]);
});

it('uses round points, and months over a long span', () => {
  const { pointTicks, dayTicks, monthly } = chart([
    ['2026-02-11', 98_400],
    ['2027-03-20', 151_200],
  ]);
  expect(pointTicks.map(({ points }) => points / 1000)).toEqual([80, 100, 120, 140, 160]);
  expect(dayTicks.map(({ day }) => day)).toEqual([
    '2026-04-01',
    '2026-07-01',
    '2026-10-01',
    '2027-01-01',
  ]);
  expect(monthly).toBe(true);
});

it('keeps any log inside the plot, in order, with every entry reachable and labels apart', () => {
  const log = fc.constantFrom(0, 3, 40, 4000).chain((days) =>
    fc.array(fc.tuple(fc.nat(days), fc.integer({ min: -1e9, max: 1e9 })), {
      minLength: 2,
      maxLength: 30,
    }),
  );
  fc.assert(
    fc.property(log, fc.integer({ min: 2, max: 12 }), (rows, room) => {
      const dated = rows
        .sort(([a], [b]) => a - b)
        .map(([day, points]) => [dayOf(new Date(2027, 2, 13 + day)), points]);
      const { marks, dayTicks, pointTicks } = chart(dated, room);
      marks.forEach((mark, at) => {
        expect(Math.min(mark.x, mark.y)).toBeGreaterThanOrEqual(0);
        expect(Math.max(mark.x, mark.y)).toBeLessThanOrEqual(1);
        expect(mark.x).toBeGreaterThan(marks[at - 1]?.x ?? -1);
        expect(nearestMark(marks, mark.x, mark.y)).toBe(mark);
      });
      expect(pointTicks.length).toBeGreaterThan(1);
      expect(dayTicks.length).toBeGreaterThan(0);
      dayTicks
        .slice(1)
        .forEach(({ x }, at) => expect(x - dayTicks[at].x).toBeGreaterThanOrEqual(1 / room));
    }),
    { seed: 3, numRuns: 150 },
  );
});
