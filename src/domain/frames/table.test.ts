import { findMoves } from './findMoves';
import { moveKeys } from './moveKey';
import { harmTo } from './patchEffects';
import { usualJab } from './safeLimit';
import { safetyOf } from './safety';
import { sortMoves } from './sortMoves';

const move = (input, fields = {}) => ({ input, name: '', startup: null, onBlock: 0, ...fields });
const inputs = (moves) => moves.map(({ input }) => input);

it('calls a move safe at the limit, unsafe below it, and unknown without a figure', () => {
  expect([-3, -4, null].map((onBlock) => safetyOf(onBlock, -3))).toEqual([
    'safe',
    'unsafe',
    'unknown',
  ]);
});

it('tells moves apart by input, name and occurrence, however the input is spelt', () => {
  const keys = moveKeys([
    move('df+1'),
    move('df+1'),
    move('df+1', { name: 'Held' }),
    move('1,2'),
    move('1+2'),
  ]);
  expect(new Set(keys).size).toBe(5);
  expect(moveKeys([move('D/F 1')])).toEqual([keys[0]]);
});

describe('search', () => {
  const table = [
    move('d/f+1,2'),
    move('1+2', { name: 'Acute Pain' }),
    move('d/f+1'),
    move('1,2', { notes: 'Jails. Links to df1' }),
    move('UF+4'),
    move('uf+4'),
  ];
  it.each([
    ['df1', ['d/f+1', 'd/f+1,2']],
    ['1,2', ['1,2', 'd/f+1,2']],
    ['1+2', ['1+2']],
    ['df12', ['d/f+1,2']],
    ['uf+4', ['uf+4', 'UF+4']],
    ['PAIN acute', ['1+2']],
    ['jail', ['1,2']],
  ])('finds %s, exact inputs first', (query, found) => {
    expect(inputs(findMoves(table, query))).toEqual(found);
  });
});

it('sorts unknown frames last both ways', () => {
  const table = [move('a'), move('b', { startup: 20 }), move('c', { startup: 9 })];
  expect(inputs(sortMoves(table, { column: 'startup', descending: false }))).toEqual([
    'c',
    'b',
    'a',
  ]);
  expect(inputs(sortMoves(table, { column: 'startup', descending: true }))).toEqual([
    'b',
    'c',
    'a',
  ]);
});

describe('the usual jab', () => {
  const table = (startups) =>
    Object.entries(startups).map(([input, startup]) => move(input, { startup }));
  it('is not a back-turned move, a special or a jump', () => {
    expect(usualJab([table({ 'BT.1': 8, 1: 10, 2: 12 })], 'tekken')).toBe(10);
    expect(usualJab([table({ '623P': 3, 'j.LP': 3, 'Standing Light Punch': 4 })], 'numpad')).toBe(
      4,
    );
  });
  it('is what most of the cast has', () => {
    expect(usualJab([table({ 1: 8 }), table({ 1: 10 }), table({ 1: 15, 2: 10 })], 'tekken')).toBe(
      10,
    );
  });
  it('is unknown in a table without one', () => {
    expect(usualJab([table({ 'df+2': 14, 1: null })], 'tekken')).toBeNull();
  });
});

it.each([
  ['the move recovers sooner', [-13, 13], [-12, 13], 'tooSlow'],
  ['the answer starts later', [-13, 13], [-13, 14], 'tooSlow'],
  ['there is still time', [-15, 10], [-12, 10], null],
  ['it never worked', [-10, 13], [-9, 13], null],
  ['a figure is gone', [-13, 13], [-13, null], 'unknownFrames'],
  ['a tech answers a move that is now safe', [-13, null], [-9, null], 'nowSafe'],
  ['a tech has less time', [-15, null], [-13, null], 'lessTime'],
  ['a tech has as long as before', [-15, null], [-15, null], null],
])('judges a punish when %s', (_, before, after, harm) => {
  const frames = ([onBlock, startup]) => ({ onBlock, startup });
  expect(harmTo(frames(before), frames(after), -9)).toBe(harm);
});
