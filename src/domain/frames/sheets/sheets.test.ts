import fc from 'fast-check';
import Papa from 'papaparse';
import { validate } from '../../records/validate';
import { Refusal } from '../../refusal';
import { namedInFile, playerName } from './characterNames';
import { isStat } from './readMoves';
import { decodeSheet, readSheet } from './sheet';
import { importsAtOnce, proposeSource } from './sources';

const HEADER = 'input,startup,onBlock,onHit,notes';
const read = (...lines) => proposeSource('moves.csv', readSheet(lines.join('\n')));
const figures = ({ moves }) =>
  moves.map(({ fields }) => [fields.input, fields.startup, fields.onBlock, fields.onHit]);
const skips = ({ skipped }) => skipped.map(({ line, reason }) => [line, reason]);

describe('a file as people save it', () => {
  const rows = [
    HEADER.split(','),
    ['1,2', 'i10', '-1', '+7', 'Jails;\nalways'],
    ['f,n,d,df+2', '14', '+5', '+39a', ''],
  ];
  const csv = (options = {}, table = rows) => Papa.unparse(table, { newline: '\n', ...options });
  it.each([
    ['commas', csv()],
    ['semicolons', csv({ delimiter: ';' })],
    ['tabs', csv({ delimiter: '\t' })],
    ['pipes', csv({ delimiter: '|' })],
    ['Windows line ends', csv({ newline: '\r\n' })],
    ['old Mac line ends', csv({ newline: '\r' })],
    ['a byte-order mark before a quoted header', `\uFEFF${csv({ quotes: true })}`],
    ['a title and blank rows', `Kazuya, season 2\n;;;;\n\n${csv({ delimiter: ';' })}\n;;;;\n`],
    ['a shouted, padded header', csv().replace(HEADER, 'INPUT , Start Up, ON BLOCK ,on_hit,Notes')],
    [
      'empty columns at both sides',
      csv(
        {},
        rows.map((row) => ['', ...row, '']),
      ),
    ],
    ['the header repeated', csv({}, [rows[0], rows[1], rows[0], rows[2]])],
    [
      'units and totals',
      csv({}, [rows[0], ['', 'F', 'F', 'F', ''], rows[1], rows[2], ['Total', 24, 4, 46, '']]),
    ],
    ['no header', csv({ delimiter: '\t' }, rows.slice(1))],
    ['headings in another language', csv().replace(HEADER, 'Ввод,Старт,Блок,Удар,Заметки')],
  ])('reads the same with %s', (_, text) => {
    const source = read(decodeSheet(Buffer.from(text)));
    expect(figures(source)).toEqual([
      ['1,2', 10, -1, 7],
      ['f,n,d,df+2', 14, 5, 39],
    ]);
    expect(source.skipped).toEqual([]);
  });
});

it('skips rows that do not line up, with the line that each starts on', () => {
  const source = read(
    HEADER,
    '1,10,1,8,"two\nlines"',
    '',
    '2,12',
    '1,2,10,-1,7,',
    ',10,1,8,',
    `3,14,1,1,${'x'.repeat(10_001)}`,
    '4,12,-9,2',
  );
  expect(figures(source)).toEqual([['1', 10, 1, 8]]);
  expect(skips(source)).toEqual([
    [5, 'tooFewColumns'],
    [6, 'tooManyColumns'],
    [7, 'noInput'],
    [8, 'tooLong'],
    [9, 'tooFewColumns'],
  ]);
});

it('tells a sheet that leaves off empty cells from one that was cut short', () => {
  const header = 'Move,Startup,Block,Hit,Notes';
  expect(skips(read(header, '5P,4,-1,2', '5K,7,-2,1', '2D,10,-14,KD,Sweep'))).toEqual([]);
  expect(skips(read(header, '5P,4,-1,2,', '5K,7,-2,1,', '2D,10,-1'))).toEqual([
    [4, 'tooFewColumns'],
  ]);
});

describe('column matching', () => {
  it('reads Guard by its values', () => {
    expect(read('Input,Guard,Startup', '5P,-1,4', '2K,+2,6').columns).toEqual({
      input: 0,
      onBlock: 1,
      startup: 2,
    });
    expect(read('Input,Guard,Startup', '5P,All,4', '2K,Low,6').columns).toEqual({
      input: 0,
      hitLevel: 1,
      startup: 2,
    });
  });
  it('passes over counter-hit, stun and meter columns', () => {
    const { columns } = read(
      'Name,CH hit adv.,Blockstun,driveOnBlock,Advantage on hit in frames,Block Advantage',
      'Jab,6,9,-500,4,-1',
    );
    expect(columns).toEqual({ name: 0, onHit: 4, onBlock: 5 });
  });
  it('reads a Japanese sheet with section rows, names for inputs, and stats', () => {
    const source = read(
      '技,コマンド,発生,ヒット,ガード',
      '通常技,,,,',
      '立ち弱P,,4,4,2',
      '波動,236P,14,ダウン,-6',
      '体力,1000,,,',
      '前ダッシュ,66,,,',
    );
    expect(figures(source).slice(0, 2)).toEqual([
      ['立ち弱P', 4, 2, 4],
      ['236P', 14, -6, null],
    ]);
    expect(source.skipped).toEqual([]);
    expect(source.moves.map(({ fields }) => isStat(fields))).toEqual([false, false, true, false]);
  });
  it('carries a character down the rows that leave it blank', () => {
    const { moves } = read('Character,Input,Startup', 'RYU,5LP,4', ',5LK,5', 'KEN,,', ',5LP,4');
    expect(moves.map(({ character }) => character)).toEqual(['Ryu', 'Ryu', 'Ken']);
  });
});

it('imports at once only what leaves nothing to choose', () => {
  const roster = [{ name: 'Kazuya' }, { name: 'Paul' }];
  const atOnce = (name, header, open) =>
    importsAtOnce([proposeSource(name, readSheet(`${header}\n1,10,1,8,`), roster, open)], open);
  expect(atOnce('moves.csv', `\uFEFF${HEADER}`, 'Kazuya')).toBe(true);
  expect(atOnce('paul.csv', HEADER, '')).toBe(true);
  expect(atOnce('paul.csv', HEADER, 'Kazuya')).toBe(false);
  expect(atOnce('moves.csv', HEADER, '')).toBe(false);
  expect(atOnce('moves.csv', 'Command,Startup,Block,Hit,Notes', 'Kazuya')).toBe(false);
});

it('writes character ids as players do', () => {
  const names = {
    'devil-jin': 'Devil Jin',
    'jack-8': 'Jack-8',
    ANNIE: 'Annie',
    'MS. FORTUNE': 'Ms. Fortune',
    'ROBO-FORTUNE': 'Robo-Fortune',
    'A.K.I.': 'A.K.I.',
    jp: 'JP',
    ed: 'Ed',
    McCoy: 'McCoy',
    豪鬼: '豪鬼',
  };
  expect(Object.keys(names).map(playerName)).toEqual(Object.values(names));
  expect(namedInFile([{ name: 'Jin' }, { name: 'Devil Jin' }], 'devil-jin-v2.csv').name).toBe(
    'Devil Jin',
  );
});

it.each([
  ['notText', Buffer.from(`\uFEFF${HEADER}`, 'utf16le')],
  ['notText', Buffer.from(HEADER, 'utf16le')],
  ['tooLarge', Buffer.alloc(20 * 2 ** 20 + 1, 'a')],
  ['tooManyRows', Buffer.from(`${HEADER}\n${'1,1,1,1,\n'.repeat(50_001)}`)],
  ['tooManyColumns', Buffer.from('a,'.repeat(200_000))],
  ['strayQuote', Buffer.from(`${HEADER}\n1,10,1,8,"open\n2,12,1,8,`)],
  ['noTable', Buffer.from('Just a sentence')],
  ['noTable', Buffer.from('')],
  ['noRows', Buffer.from(HEADER)],
])('refuses a file as %s', (cause, bytes) => {
  expect(() => readSheet(decodeSheet(bytes))).toThrow(`frameImport.refused.${cause}`);
});

it('makes any text into valid moves or a refusal', () => {
  const scraps = fc.constantFrom(
    ...',,,;|\t\n\n\r" \u00a0\uFEFF-1i\'=技',
    'df+2',
    'character',
    'name',
    'guard',
    'x'.repeat(201),
    `${HEADER}\n`,
  );
  const id = '6f1f0a52-4a0b-4c8e-9d55-0c6d1b7f3a10';
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: scraps, size: 'medium' }), fc.string({ unit: 'binary' })),
      (text) => {
        try {
          for (const { fields } of read(text).moves)
            validate('moveRows', { ...fields, gameId: id, characterId: id });
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
        }
      },
    ),
    { seed: 2, numRuns: 1500 },
  );
});
