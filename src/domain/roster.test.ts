import { monogramOf, readRoster } from './roster';

it('reads a roster however it was listed', () => {
  const pasted = '1. Ryu\r\n2) Chun-Li\n- M. Bison\n• 2B\t21, ＲＹＵ、リュウ\n\n';
  expect(readRoster(pasted)).toEqual(['Ryu', 'Chun-Li', 'M. Bison', '2B', '21', 'リュウ']);
});

it.each([
  ['kazuya', 'KA'],
  ['Devil Jin', 'DJ'],
  ['Jack-8', 'J8'],
  ['G', 'G'],
  ['2B', '2B'],
  ['一八', '一'],
  ['화랑', '화'],
  ['🐼', '🐼'],
])('gives %s the monogram %s', (name, letters) => {
  expect(monogramOf(name).letters).toBe(letters);
});
