import fc from 'fast-check';
import { moved, placeOf, shiftOf } from './places';

it('passes a row on covering half of it, whatever its height', () => {
  const heights = [80, 200, 80];
  const places = [100, 101, 240, 241, 9999].map((by) => placeOf({ from: 0, by }, heights));
  expect(places).toEqual([0, 1, 1, 2, 2]);
  expect(placeOf({ from: 2, by: -101 }, heights)).toBe(1);
});

it('shows every other row where the drop will leave it', () => {
  const rows = fc.array(fc.integer({ min: 44, max: 300 }), { minLength: 1, maxLength: 8 });
  const rule = fc.property(
    rows,
    fc.nat(),
    fc.integer({ min: -900, max: 900 }),
    (heights, pick, by) => {
      const drag = { from: pick % heights.length, by };
      const before = [...heights.keys()];
      const after = moved(before, drag.from, placeOf(drag, heights));
      const top = (order, row) =>
        order.slice(0, order.indexOf(row)).reduce((sum, above) => sum + heights[above], 0);
      for (const row of before.filter((other) => other !== drag.from)) {
        expect(top(before, row) + shiftOf(row, drag, heights)).toBe(top(after, row));
      }
    },
  );
  fc.assert(rule, { seed: 3 });
});
