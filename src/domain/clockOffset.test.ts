import { clockOffset } from './clockOffset';

it.each([
  ['right, however slow the reply', 1500, 0],
  ['behind', 70_000, 10_000],
  ['ahead', 400, -600],
])('corrects a clock that is %s', (_, serverTime, offset) => {
  expect(clockOffset(1000, serverTime, 60_000)).toBe(offset);
});
