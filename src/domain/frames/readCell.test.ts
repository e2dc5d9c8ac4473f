import fc from 'fast-check';
import { FRAME_COLUMNS } from './move';
import { readCell } from './readCell';

const CASES = {
  startup: {
    '12': 12,
    i10: 10,
    '18F': 18,
    'i15~16': 15,
    'i13~14, i22~23': 13,
    'i10, ,i19': 10,
    '19(21)': 19,
    '12 + 3': 15,
    '１４': 14,
    '26-27': 26,
    '14.0': 14,
    '1.2E+01': 12,
    ',i22~25': null,
    js12: null,
    '(6~22)+10': null,
    '-': null,
    '': null,
    '4-Jun': null,
    '2026-04-06': null,
    '12.5': null,
    '99999': null,
  },
  onBlock: {
    '+2': 2,
    '-3': -3,
    '−6': -6,
    '±0': 0,
    '-0': 0,
    '=+1': 1,
    '+4c': 4,
    '-9~-8': -9,
    '-7 to -19': -19,
    '+10~+1': 1,
    '-12d~-18d': -18,
    '-36(-39)': -36,
    '-15[-10]': -15,
    '－５': -5,
    '12-': -12,
    '-4 BT': -4,
    'N/A': null,
    varies: null,
    '~-20': null,
    '--3': null,
    '(3)': null,
  },
  onHit: {
    '+32a (+22)': 32,
    'KD +42': 42,
    'SKD (+27)': 27,
    KD: null,
    ダウン: null,
    'KD (2nd hit)': null,
    'KD OR -20': null,
    '2.50%': null,
  },
};

describe.each(FRAME_COLUMNS)('%s', (column) => {
  it.each(Object.entries(CASES[column]))('reads "%s" as %s', (cell, frames) => {
    expect(readCell(column, cell)).toBe(frames);
  });
});

it('gives any text a whole number within the limits, or null', () => {
  const scraps = fc.constantFrom(...'0123456789i+-~−±=(),./ fe', 'KD', ' to ');
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: scraps, maxLength: 200, size: 'medium' }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...FRAME_COLUMNS), cell, (column, text) => {
      const frames = readCell(column, text);
      return frames === null || (Number.isInteger(frames) && Math.abs(frames) <= 9999);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
