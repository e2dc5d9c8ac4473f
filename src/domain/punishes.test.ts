import fc from 'fast-check';
import { table, TABLES } from '../../test/support/moveTables';
import { findPunishes, isFastEnough } from './punishes';

function answers(line, mine = TABLES.Kazuya, notation = 'tekken') {
  const { ready, apart, ...rest } = findPunishes(table(line)[0], mine, notation);
  const inputs = (moves) => moves.map(({ input }) => input);
  const reasons = apart.map(({ reason, moves }) => [reason, inputs(moves)]);
  return { ...rest, ready: inputs(ready), apart: Object.fromEntries(reasons) };
}

it('offers what is fast enough, best first, and sets apart what is not at hand', () => {
  expect(answers('uf+4 | i15 | -13 | +33a | m')).toEqual({
    crouching: false,
    ready: ['db+1,2', '1+2', '1,1,2', '1,2', '1'],
    apart: {
      motion: ['f,n,d,df+2'],
      crouch: ['ws1,2', 'ws4'],
      throw: ['1+3'],
      looseString: ['2,2'],
      stance: ['BT.1'],
    },
    unknown: 1,
  });
});

it.each([
  ['d+4 | i15 | -13 | +4 | L', true],
  ['1,4 | i10 | -13 | +1 | h, l', true],
  ['f+4 | i20 | -13c | +7 | m', true],
  ['H.2+3 | i18 | -13 | +0d | L,m,t', true],
  ['d+4,2 | i15 | -13 | -9 | L, m', false],
])('after blocking %s the defender crouches: %s', (line, crouching) => {
  const found = answers(line);
  expect(found.crouching).toBe(crouching);
  expect(found.ready[0]).toBe(crouching ? 'ws1,2' : 'db+1,2');
});

it('keeps up-forward moves at hand from a crouch', () => {
  const { ready, apart } = answers('d+4 | i15 | -31 | +4 | L');
  expect(ready).toEqual(['ws1,2', 'uf+4', 'ws4']);
  expect(apart.standing).toContain('df+2');
});

it('knows a string whose startup is that of a later hit', () => {
  const mine = table('b+2 | 18 | -5\nb+2,1 | 9 | -5');
  expect(answers('f+2 | 20 | -12', mine)).toMatchObject({
    ready: [],
    apart: { earlierHit: ['b+2,1'] },
  });
});

it('in a 2D game offers crouching normals, specials and throws, and never a parry', () => {
  const mine = table(`
    5LP     | 4  | -1  | 4 | High  | 300
    2MK     | 8  | -6  | 1 | Low   | 500
    5HK     | 40 | 1   | 9 | High  | 900
    623HP   | 7  | -36 | D | High  | *1,400
    LPLK    | 5  |     | D | Throw | 1200
    623PP   | 6  | -40 | D | High  | 1600
    5MP>5LK | 5  | -4  | 1 | High  | 300
    J>LP    | 4  |     |   | Mid   | 300
    MPMK    | 1  |     |   |       | 0 | Drive Parry`);
  expect(answers('2HK | 9 | -36(-39) | D | Low', mine, 'numpad')).toEqual({
    crouching: false,
    ready: ['623HP', 'LPLK', '2MK', '5LP'],
    apart: { meter: ['623PP'], earlierHit: ['5MP>5LK'], jump: ['J>LP'] },
    unknown: 0,
  });
});

it('never guesses an unknown figure', () => {
  expect(answers('b+1+2 | i60 | varies')).toMatchObject({ ready: [], apart: {} });
  expect([isFastEnough(null, -20), isFastEnough(10, null)]).toEqual([null, null]);
});

it('lists each attack that is fast enough exactly once, and no other', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40, max: 10 }), fc.constantFrom('m', 'L'), (onBlock, level) => {
      const { ready, apart } = answers(`f+2 | i20 | ${onBlock} | +1 | ${level}`);
      const inTime = TABLES.Kazuya.filter(({ startup }) => startup && startup + onBlock <= 0);
      expect([...ready, ...Object.values(apart).flat()].sort()).toEqual(
        inTime.map(({ input }) => input).sort(),
      );
    }),
    { seed: 7 },
  );
});
