import fc from 'fast-check';
import { table, TABLES } from '../../../test/support/moveTables';
import { partsOf } from '../search/excerpt';
import { indexMoves } from './moveIndex';
import { readMoves } from './readMoves';
import { castOf, subjectsOf } from './subjects';

const tables = {
  ...TABLES,
  Ryu: table(`
    5LP | 4 | -1
    2MK | 8 | -6
    2HP | 9 | -7
    5MP>5LK | 5 | -4
    236LK | 14 | -11 |||| Blade Kick
    236HK | 27 | -3 |||| Blade Kick
    Low Kick | 9 | -5
    jump | 42`),
  Alex: table('しゃがみ強K | 11 | -12\n6中P | 22 | -8 |||| チョップ\n236+弱P | 12 | -4'),
  Potemkin: table('5K | 10 | -4\n2D | 13 | -11\n2S | 14 | -5\nc.S | 8 | 4\n[4]6H | 18 | -9'),
};
const cast = castOf(
  Object.keys(tables).map((name) => ({ id: name, name })),
  'Kazuya',
);
const indexes = new Map(Object.entries(tables).map(([id, moves]) => [id, indexMoves(moves)]));
const read = (text, ids = ['Paul', 'Kazuya']) =>
  readMoves(text, subjectsOf(text, ids, cast), indexes);
const chips = (text, ids) => read(text, ids).map((it) => `${it.written} ${it.move.onBlock}`);

it.each([
  ['Blocked uf+4 and only jabbed.', ['uf+4 -13']],
  ['UF4, u/f+4 or (uf + 4)!', ['UF4 -13', 'u/f+4 -13', 'uf + 4 -13']],
  ['ｕｆ＋４をガードした', ['ｕｆ＋４ -13']],
  ['개막qcf+2조심', ['qcf+2 -17']],
  ['ff2/qcf2 at range', ['ff2 -17', 'qcf2 -17']],
  ['Third Big Punch in a row', ['Big Punch -17']],
  ['WS 4 beats it, so does 1,1,2 or 1+2', ['WS 4 -3', '1,1,2 -17', '1+2 -13']],
  ['d+4, 2 times', ['d+4 -31']],
  ['b+1+2', ['b+1+2 null']],
  ['Duck `1,2` and `nothing`', ['1,2 -3']],
])('%s', (text, expected) => expect(chips(text)).toEqual(expected));

it.each([
  'lost 1,2 rounds',
  '2 bars and 1 life, 1.2 seconds, at 1:23',
  '1+2 = 3, and mind the 1+2 break',
  'plan B 3 times, a big punch',
  'uf+4,3 and SS.df+2 and b,df+2 and ws 1+2 and u/b+3 are not in the table',
  'https://example.com/uf4?d4',
  'uf\n4 and uf45',
])('leaves “%s” as text', (text) => expect(chips(text)).toEqual([]));

it.each([
  ['Ryu', 'cr.MK, crouch MK, 2mk, 屈中K', ['cr.MK -6', 'crouch MK -6', '2mk -6', '屈中K -6']],
  ['Ryu', '5MP > 5LK xx qcf+HK', ['5MP > 5LK -4', 'qcf+HK -3']],
  ['Ryu', 'lost 5 LP with 2 HP left; jump over a low kick or a Blade Kick', []],
  ['Alex', 'しゃがみ強Kと236弱Pとチョップ', ['しゃがみ強K -12', '236弱P -4', 'チョップ -8']],
  ['Alex', 'フラッシュチョップを2回', []],
  ['Potemkin', 'c.S > 2D > [4]6H', ['c.S 4', '2D -11', '[4]6H -9']],
  ['Potemkin', "it's a 2D fighter: wait 2s, win 5K points", []],
])('for %s: %s', (id, text, expected) => expect(chips(text, [id])).toEqual(expected));

it.each([
  ['He whiffs df+2', 'Paul'],
  ['Opens rounds with df+2', 'Paul'],
  ['He punished me with df+2', 'Paul'],
  ['My df+2 beats it', 'Kazuya'],
  ['Punish it with df+2', 'Kazuya'],
  ['blocked → df+2', 'Kazuya'],
  ['df+2で確反', 'Kazuya'],
  ["Kazuya's df+2", 'Kazuya'],
  ["Unlike Jin's `1,2`", 'Jin'],
  ['Jin is not Devil Jin: Devil Jin `1,2`', 'Devil Jin'],
])('in “%s” the move is %s’s', (text, character) => {
  expect(read(text)).toMatchObject([{ character }]);
});

it('looks only at the characters that the note is about', () => {
  expect(chips('ws4', ['Paul', null])).toEqual(['ws4 -3']);
  expect(chips('ws4', ['Paul'])).toEqual([]);
  expect(chips('uf+4', [null, null])).toEqual([]);
  expect(chips("Paul's uf+4", [null, null])).toEqual(['uf+4 -13']);
});

const scrap = fc.oneof(
  fc.constantFrom('uf', 'df+2', '4', '1,2', '`', '+', ',', ' ', '/', '.', '\n', 'Jin', 'punish '),
  fc.string({ unit: 'binary', maxLength: 3 }),
);

it('never loses or repeats a character of any text', () => {
  fc.assert(
    fc.property(fc.array(scrap, { maxLength: 200, size: 'max' }), (scraps) => {
      const text = scraps.join('');
      const parts = partsOf(text, read(text));
      expect(parts.map((part) => part.text).join('')).toBe(text);
    }),
    { seed: 7, numRuns: 300 },
  );
});

it('finds any move in backticks, whatever surrounds it', () => {
  const prose = fc.lorem({ mode: 'sentences' });
  fc.assert(
    fc.property(prose, fc.constantFrom(...TABLES.Kazuya), prose, (before, move, after) => {
      expect(read(`${before}\`${move.input}\`${after}`, ['Kazuya'])).toMatchObject([{ move }]);
    }),
    { seed: 7 },
  );
});

it.each(['+', '`', '1,', 'uf ', 'A '])('gets through a longest note of “%s”', (unit) => {
  expect(read(unit.repeat(5000))).toEqual([]);
});
