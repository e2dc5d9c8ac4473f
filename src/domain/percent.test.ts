import { percentOf } from './percent';

it.each([
  [3, 4, 75],
  [2, 3, 67],
  [1, 8, 13],
  [29, 200, 15],
  [0, 0, 0],
])('%d of %d is %d%%', (part, whole, percent) => expect(percentOf(part, whole)).toBe(percent));
