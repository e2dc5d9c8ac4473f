import fc from 'fast-check';
import { NOTATION_STYLES } from '../records/games';
import { readNotation } from './readNotation';

const SEEDED = { seed: 236, numRuns: 400 };

function sketch(sign) {
  const drawn = {
    direction: ' ↙↓↘←•→↖↑↗'[sign.direction],
    circle: '⟳',
    button: `(${sign.label})`,
    state: `<${sign.label}>`,
    join: sign.label,
  }[sign.kind];
  return sign.held ? `[${drawn}]` : drawn;
}

const draw = (inputs, style) =>
  readNotation(inputs, style)
    .map(({ text, signs }) => signs.map(sketch).join('') || text)
    .join('');

it.each([
  ['numpad', '236P', '↓↘→(P)'],
  ['numpad', 'j.H', '<j.>(H)'],
  ['numpad', '[4]6H', '[←]→(H)'],
  ['numpad', 'c.S > 2H', '<c.>(S) > ↓(H)'],
  ['numpad', 'cr.MK xx qcf+HP', '↓(MK) xx ↓↘→+(HP)'],
  ['numpad', '360+MP', '⟳+(MP)'],
  ['numpad', '720P', '⟳⟳(P)'],
  ['numpad', '63214K~P', '→↘↓↙←(K)~(P)'],
  ['numpad', '5[D], j236PP', '•[(D)], <j>↓↘→(PP)'],
  ['numpad', '2mk > 623p', '↓(MK) > →↓↘(P)'],
  ['numpad', 'b+HP, B+C', '←+(HP), (B)+(C)'],
  ['numpad', '214P/K', '↓↙←(P)/(K)'],
  ['numpad', '2H(1)', '↓(H)(1)'],
  ['numpad', '２３６Ｐで締め', '↓↘→(P)で締め'],
  ['tekken', 'd/f+1,2', '↘+(1),(2)'],
  ['tekken', 'f,n,d,df+2', '→,•,↓,↘+(2)'],
  ['tekken', 'WS4', '<WS>(4)'],
  ['tekken', 'H.2+3', '<H.>(2)+(3)'],
  ['tekken', 'f,F+2', '→,[→]+(2)'],
  ['tekken', 'ff3 T! FC.db+1+2*', '→→(3) T! <FC.>↙+(1)+[(2)]'],
  ['tekken', 'DF1', '[↘](1)'],
  ['nrs', 'DF1', '↓→(1)'],
  ['nrs', 'JI2, F12 xx BF2EX', '<JI>(2), →(1)(2) xx ←→(2)(EX)'],
  ['nrs', 'd,b+3', '↓,←+(3)'],
  ['plain', '236P', '236P'],
])('%s: %s is drawn as %s', (style, inputs, drawn) => {
  expect(draw(inputs, style)).toBe(drawn);
});

it('reads 2 as a direction in one game and a button in another', () => {
  expect([draw('2', 'numpad'), draw('2', 'tekken')]).toEqual(['↓', '(2)']);
});

it('keeps the parts of a string together', () => {
  const steps = readNotation('df+1,2 > f,n,d,df:2', 'tekken');
  expect(steps.map(({ text }) => text)).toEqual(['df+1,2', ' > ', 'f,n,d,df:2']);
});

it.each(NOTATION_STYLES)('%s: words and figures stay as typed', (style) => {
  const prose = 'DASH then a fun dash, x2 for 2360 (35%), i14, -12 or +4, 1.5 s, für début 対空 👊';
  expect(readNotation(prose, style)).toEqual([{ text: prose, signs: [] }]);
});

const pick = (words) => fc.constantFrom(...words.split(' '));
const ARROWS = { db: '↙', d: '↓', df: '↘', b: '←', f: '→', ub: '↖', u: '↑', uf: '↗' };
const some = (item) => fc.array(item, { maxLength: 4 });

/** Moves as `[typed, drawn]`, built side by side. */
const MOVES = {
  numpad: fc
    .tuple(some(fc.integer({ min: 1, max: 9 })), pick('P K S H D LP MK HP A C'))
    .map(([digits, button]) => [
      digits.join('') + button,
      `${digits.map((direction) => sketch({ kind: 'direction', direction })).join('')}(${button})`,
    ]),
  tekken: fc
    .tuple(pick('H. BT. ZEN.'), fc.constantFrom(...Object.keys(ARROWS)), pick('1 2 3 4'))
    .map(([stance, way, button]) => [
      `${stance}${[...way].join('/')}+${button}`,
      `<${stance}>${ARROWS[way]}+(${button})`,
    ]),
  nrs: fc
    .tuple(some(pick('u d f b')), pick('1 2 3 4'))
    .map(([ways, button]) => [
      ways.join('').toUpperCase() + button,
      `${ways.map((way) => ARROWS[way]).join('')}(${button})`,
    ]),
};

it.each(Object.keys(MOVES))('%s: every move of a generated combo is read back', (style) => {
  const link = fc.constantFrom(' > ', '>', ', ', ' xx ', '~', ' then dash ', '→');
  fc.assert(
    fc.property(fc.array(MOVES[style]), link, (moves, between) => {
      const side = (at) => moves.map((move) => move[at]).join(between);
      expect(draw(side(0), style)).toBe(side(1));
    }),
    SEEDED,
  );
});

it('loses no character of any text', () => {
  const nearlyNotation = fc.string({
    unit: fc.constantFrom(...'0123456789udfbnjcrqPKSHLMDFW[]().,+/*~> '),
    maxLength: 200,
    size: 'max',
  });
  const anyText = fc.oneof(nearlyNotation, fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(anyText, fc.constantFrom(...NOTATION_STYLES), (inputs, style) => {
      const steps = readNotation(inputs, style);
      expect(steps.map(({ text }) => text).join('')).toBe(inputs);
      expect(steps.flatMap(({ signs }) => signs.map(sketch))).not.toContain(undefined);
    }),
    SEEDED,
  );
});

it.each(['2', 'f', '[', 'j.', '1+', 'df1,', 'ws', '('])('gets through %s repeated', (unit) => {
  const inputs = `${unit.repeat(20_000)}z`;
  for (const style of NOTATION_STYLES) {
    expect(readNotation(inputs, style).at(-1).text).toMatch(/z$/);
  }
});
