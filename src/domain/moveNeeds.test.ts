import fc from 'fast-check';
import { table } from '../../test/support/moveTables';
import { kindOf, needsOf } from './moveNeeds';

const cases = (byNeed) =>
  Object.entries(byNeed).flatMap(([need, inputs]) =>
    inputs.split(/ \| /).map((input) => [input, need]),
  );

it.each(
  cases({
    nothing: '1 | 1,1,2 | df+2 | d/f+1,2 | DF+1 | UF+4 | b+1+2 | uf,n,4 | 4~3 | df+1,df+2',
    crouch: 'ws4 | WS.2 | WS 1,2 | FC.df+3+4 | hFC.1 | while rising 4',
    motion: 'f,F+2 | f,n,d,df:2 | qcf+2 | SS.4 | ss2 | WR.2 | ff3 | b,f+1',
    meter: 'H.2+3 | R.df+1+2 | H.qcf+2 | H.FC.df+1',
    stance: 'BT.1 | bt 1 | BT+1 | DVK.SS.2 | H.DSS.1 | ZEN 1+2 | FLE.n | ws2,NSS.1 | CLK(Two).3',
    jump: 'AIR.1+2 | While landing 4 | (airborne).f,F+2',
    earlierHit: 'db+3, ... 1+2 | 1+2+3+4~1',
    situation: 'OTG.d+2 | FUFT.3 | CH.b+1 | (back to wall).b,b,ub | b+1+3,P.4 | d+4 (counterhit)',
  }),
)('in Tekken %s needs %s', (input, need) => {
  expect(needsOf({ input }, 'tekken')).toBe(need);
  expect(needsOf({ input }, 'numpad')).toBe(need);
});

it.each(
  cases({
    nothing:
      '5LP | cr.MK | CR.MK | c.S | f.S | 2D | [4]6H | qcf+HP | f,d,df+LP | 360+MP | PPP | stand HP (hold) | Crouching Light Punch | しゃがみ中K | 4タメ6+弱K | Heat Knuckle | Anti Air',
    meter: '623PP | 236236K | qcf,qcf+P | 236・236P | 720+P | OD Sonic Boom | stand LP VTC',
    jump: 'j.H | J>LP | JHK | 9>214K | jump MK | Jumping Heavy Kick | qcb+LK(air) | L COMET AIR | ジャンプ弱P',
    earlierHit: '5MP>5LK | MP > HP | >63214+P | 5LP X2',
    situation: '6KKK(ガード中) | Reflect Projectile',
  }),
)('in a 2D game %s needs %s', (input, need) => {
  expect(needsOf({ input }, 'numpad')).toBe(need);
});

it('reads the name and the startup cell where the input does not say', () => {
  const needs = table(`
    236P  | 12       |||||[Denjin Charge]Fireball
    6HPHK | 20       |||||Reversal (while blocking)
    2+3   | i16      |||||Heat Burst
    b+2,2 | ,i22~25
    UF+4  | i8 (i28)
    LPLK  | 5        |||||Throw (When near opponent)`).map((move) => needsOf(move, 'numpad'));
  expect(needs).toEqual(['meter', 'situation', 'meter', 'earlierHit', 'jump', 'nothing']);
});

it.each([
  ['Super Art 2 | 9', 'meter'],
  ['Comet Fist (critical art) | 5', 'meter'],
  ['rage art | i20', 'meter'],
  ['レイジアーツ | 20', 'meter'],
  ['COMET FIST | 9 + 6', 'meter'],
  ['df+1+2 | i20 |||||| * Rage Art', 'meter'],
  ['FC.1+2 | i18 ||||| Rage Drive', 'meter'],
  ['Comet Fist | 8 |||||| Meter: -100%', 'meter'],
  ['Super Kick | 12', 'nothing'],
  ['2MK | 8 |||||| Cancels into a Super Art', 'nothing'],
  ['2MK | 8 |||||| Meter: 5%', 'nothing'],
])('tells a super without its input: %s needs %s', (line, need) => {
  expect(needsOf(table(line)[0], 'numpad')).toBe(need);
});

it('lets an NRS special be buffered', () => {
  expect(needsOf({ input: 'B,F+2' }, 'nrs')).toBe('nothing');
});

it.each([
  ['1 | 10', 'strike'],
  ['4HP | 9 |||||Dash Straight', 'strike'],
  ['66 | 19 |||||Forward Dash', 'other'],
  ['236S | 29 | 0 | KD | Low | 0', 'strike'],
  ['1+3 | i12 | +0 | +2d | th(h) | 35', 'throw'],
  ['63214+弱P | 6 | - | ダウン | 投げ | 170', 'throw'],
  ['360+LP | 5 | - | KD', 'throw'],
  ['MPMK | 1 |||| 0 | Drive Parry', 'other'],
  ['MP+MK | 3', 'other'],
  ['強P+強K | 2 | - | - | - | -', 'other'],
  ['jump forward | 41', 'other'],
  ['f+3+4 | i13 ||| sp', 'other'],
])('%s is a %s', (line, kind) => {
  expect(kindOf(table(line)[0])).toBe(kind);
});

it('judges any text, and alike in either width', () => {
  const text = fc.string({ unit: fc.constantFrom(...'udfbnWSHBTj1234+,.:(>P'), maxLength: 200 });
  const wide = (narrow) =>
    narrow.replace(/./g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(text, fc.string({ unit: 'binary' }), (input, name) => {
      const [move, twin] = [input, wide(input)].map((each) => ({ input: each, name }));
      expect([needsOf(twin, 'tekken'), kindOf(twin)]).toEqual([
        needsOf(move, 'tekken'),
        kindOf(move),
      ]);
    }),
    { seed: 7, numRuns: 500 },
  );
});
