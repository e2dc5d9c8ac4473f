import fc from 'fast-check';
import Papa from 'papaparse';
import { sqliteDriver, storeWithGame } from '../../../test/support/database';
import { safetyOf } from '../../domain/frames/safety';
import { readSheet } from '../../domain/frames/sheets/sheet';
import { proposeSource } from '../../domain/frames/sheets/sources';
import { findPunishes } from '../../domain/punishes';
import { importMoves, undoImport } from './importMoves';
import { jabKey } from './importReport';
import { previewPatch } from './patchDay';
import { saveMove } from './saveMove';
import { exportTables } from './tables';

const HEADER = 'Character,Input,Name,Startup,Block,Hit,Notes';
const sourceOf = (text) => proposeSource('moves.csv', readSheet(text));
const sheet = (...rows) => [sourceOf([HEADER, ...rows].join('\n'))];

async function workspace(options) {
  const { store, game, add } = await storeWithGame({ notation: 'tekken', safeLimit: -9 }, options);
  const run = (sources) => store.write((tx) => importMoves(tx, game.id, sources));
  const moves = () => store.list('moveRows');
  const find = async (input) => (await store.list('moveRows', { where: { input } }))[0];
  return { store, game, add, run, moves, find };
}

it('creates the characters that the roster lacks, and meets those that it has', async () => {
  const { store, add, run, find } = await workspace();
  const known = await add('characters', { name: 'Devil Jin' });
  await add('characters', { name: 'Chun-Li' });
  await run(sheet('devil-jin,1,,10,1,8,', 'chunli,5LP,,4,-3,5,', 'ANNIE,5MP,,12,-11,-2,'));
  expect((await store.list('characters')).map(({ name }) => name)).toEqual([
    'Annie',
    'Chun-Li',
    'Devil Jin',
  ]);
  expect(await find('1')).toMatchObject({ characterId: known.id });
});

it('makes no second character of a stray dot, and keeps the dots of a name', async () => {
  const { store, add, run } = await workspace();
  await add('characters', { name: 'Kazuya' });
  await run(sheet('Kazuya.,1,,10,1,8,', 'A.K.I.,5LP,,5,-1,4,', 'AKI,5LK,,4,-2,3,'));
  expect(await store.list('characters')).toMatchObject([{ name: 'A.K.I.' }, { name: 'Kazuya' }]);
});

it('changes nothing when a file comes again, though its inputs repeat', async () => {
  const { store, game, run, moves } = await workspace();
  const file = () =>
    sheet('Ryu,236P,Fireball,16,-5,2,', 'Ryu,236P,Charged,12,-3,KD,', 'Ryu,236P,Charged,20,4,KD,');
  await run([...file(), ...file()]);
  const before = await moves();
  expect(before).toHaveLength(3);
  expect(await previewPatch(store, game, file())).toBeNull();
  await run(file());
  expect(await moves()).toEqual(before);
});

it('keeps my notes, my own moves and the columns that a file lacks, and slots new moves in', async () => {
  const { store, add, run, moves, find } = await workspace();
  await run(sheet('Paul,1,Jab,10,1,8,Fast', 'Paul,d/f+2,Upper,15,-8,30,'));
  const jab = await find('1');
  await store.write((tx) => tx.update('moveRows', jab.id, { myNotes: 'Duck it' }));
  await add('moveRows', { characterId: jab.characterId, input: 'mine', order: 2 });
  await run([
    sourceOf('Character,Input,Block,My notes\nPaul,1,0,Theirs\nPaul,2,-1,\nPaul,df2,-9,'),
  ]);
  expect(await moves()).toMatchObject([
    { id: jab.id, name: 'Jab', startup: 10, onBlock: 0, notes: 'Fast', myNotes: 'Duck it' },
    { input: '2' },
    { name: 'Upper', onBlock: -9 },
    { input: 'mine' },
  ]);
});

it('keeps my notes on a move that a newer sheet renames', async () => {
  const { store, run, moves } = await workspace();
  await run(
    sheet('Law,d/f+2,Upper,15,-7,30,', 'Law,UF+4,Late,25,-11,20,', 'Law,uf+4,Hop,15,-13,30,'),
  );
  const [upper, late, hop] = await moves();
  await store.write((tx) => tx.update('moveRows', upper.id, { myNotes: 'Step it' }));
  await run(
    sheet('Law,df+2,Lift,15,-7,30,', 'Law,uf+4,Kick,15,-13,30,', 'Law,UF+4,Slow,25,-11,20,'),
  );
  expect(await moves()).toMatchObject([
    { id: upper.id, name: 'Lift', myNotes: 'Step it' },
    { id: late.id, name: 'Slow' },
    { id: hop.id, name: 'Kick' },
  ]);
});

it.each([
  ['the table', ['Fireball', 'Charged'], ['Denjin']],
  ['the sheet', ['Fireball'], ['Hadoken', 'Charged']],
])('guesses no rename where %s repeats the input', async (_, older, newer) => {
  const { run, moves } = await workspace();
  for (const names of [older, newer]) {
    await run(sheet(...names.map((name) => `Ryu,236P,${name},16,-5,2,`)));
  }
  expect((await moves()).map(({ name }) => name).sort()).toEqual(
    [...new Set([...older, ...newer])].sort(),
  );
});

it('does not mistake a held direction for a tapped one', async () => {
  const { store, game, run } = await workspace();
  await run(sheet('Law,UF+4,,25,-11,20,', 'Law,uf+4,,15,-13,30,'));
  expect(await previewPatch(store, game, sheet('Law,uf+4,,15,-13,30,'))).toBeNull();
});

it('makes -36(-39) an unsafe move with punishes', async () => {
  const { run, find } = await workspace();
  await run(sheet('Paul,b+2,,18,-36(-39),KD,', 'Kazuya,1,,i10,+1,+8,'));
  const blocked = await find('b+2');
  expect(blocked.onBlockText).toBe('-36(-39)');
  expect(safetyOf(blocked.onBlock, -9)).toBe('unsafe');
  expect(findPunishes(blocked, [await find('1')], 'tekken').ready).toMatchObject([{ input: '1' }]);
});

it.each([
  ['Super art gauge', ['0', '', '3'], ['Comet']],
  ['Meter', ['2.5%', '5', '-100%'], ['Comet']],
  ['Meter', ['2', '4', '0'], []],
])('sets apart the supers of a sheet whose %s column holds %j', async (heading, cells, supers) => {
  const { run, moves } = await workspace();
  const rows = ['Jab', 'Sweep', 'Comet'].map((name, at) => `Ace,${name},8,-12,${cells[at]}`);
  await run([sourceOf([`Character,Name,Startup,Block,${heading}`, ...rows].join('\n'))]);
  const table = await moves();
  const { ready, apart } = findPunishes(table[0], table, 'numpad');
  expect(ready).toHaveLength(table.length - supers.length);
  expect(apart).toMatchObject(supers.map((input) => ({ reason: 'meter', moves: [{ input }] })));
});

it('offers a safe limit only when the jab does not fit the present one', async () => {
  const { store, game, run } = await workspace();
  await run(sheet('Kazuya,1,,i10,+1,+8,', 'Kazuya,BT.1,,i8,-3,+8,'));
  await run(sheet('Kazuya,4,,i12,-9,+2,'));
  expect(await store.local(jabKey(game.id))).toBeNull();
  await run(sheet('Ryu,5LP,,4,-1,4,'));
  expect(await store.local(jabKey(game.id))).toBe(4);
});

it('writes nothing when the disk fills halfway', async () => {
  const driver = sqliteDriver();
  const { store, run } = await workspace({ driver });
  await driver.exec(
    `CREATE TRIGGER full BEFORE INSERT ON records WHEN new.sort_key = 700 BEGIN SELECT RAISE(FAIL, 'disk is full'); END`,
  );
  const rows = Array.from({ length: 800 }, (_, at) => `Paul,f+${at},,10,1,8,`);
  await expect(run(sheet(...rows))).rejects.toMatchObject({ message: 'disk is full' });
  expect([await store.count('moveRows'), await store.count('characters')]).toEqual([0, 0]);
});

it('undoes an import', async () => {
  const { store, run, moves } = await workspace();
  await run(sheet('Paul,1,,10,1,8,'));
  const receipt = await run(sheet('Paul,1,,11,-1,8,', 'Paul,2,,12,0,5,', 'Law,1,,10,1,8,'));
  await store.write((tx) => undoImport(tx, receipt));
  expect(await moves()).toMatchObject([{ input: '1', startup: 10, onBlockText: '1' }]);
  expect(await store.list('characters')).toMatchObject([{ name: 'Paul' }]);
});

it('previews a patch without writing it', async () => {
  const { store, game, add, run, moves, find } = await workspace();
  await run(
    sheet(
      'Paul,1,,10,1,8,',
      'Paul,2,,10,0,6,',
      'Paul,df+2,,15,-8,30,',
      'Paul,uf+4,,15,-13,30,',
      'Kazuya,db+1,,13,-7,4,',
    ),
  );
  const hopkick = await find('uf+4');
  const opponentCharacterId = hopkick.characterId;
  await add('punishStars', {
    opponentCharacterId,
    moveId: hopkick.id,
    answerType: 'move',
    answerId: (await find('db+1')).id,
  });
  const note = await add('matchupNotes', {
    opponentCharacterId,
    body: 'He throws out df+2 at will',
  });
  await add('matchupNotes', { opponentCharacterId, body: 'Block uf+4' });
  const before = await moves();

  const patch = await previewPatch(
    store,
    game,
    sheet(
      'Kazuya,db+1,,14,-7,4,',
      'Paul,1,,10,1,8,',
      'Paul,3,,15,-7,4,',
      'Paul,df+2,,15,-12,30,',
      'Paul,uf+4,,15,-13,30,',
    ),
  );
  expect(patch).toMatchObject({
    changes: [{ after: { input: 'df+2', onBlock: -12 } }, { after: { input: 'db+1' } }],
    added: 1,
    same: 2,
    absent: 1,
    punishes: [{ character: 'Paul', input: 'uf+4', answer: 'db+1', harm: 'tooSlow' }],
    mentions: [{ id: note.id }],
  });
  expect(await moves()).toEqual(before);
});

it('exports any table as a CSV that runs no formula and imports back unchanged', async () => {
  const scraps = fc.constantFrom(...'=+-@\'",;|\t\n 12aZ技', '---', 'Total', 'input', 'SUM(A1)');
  const cell = fc.string({ unit: scraps, maxLength: 5 }).map((text) => text.trim());
  const filled = cell.filter(Boolean);
  const typed = fc.record({
    input: filled,
    name: cell,
    startupText: cell,
    onBlockText: cell,
    onHitText: cell,
    damage: cell,
    hitLevel: cell,
    notes: cell,
    myNotes: cell,
  });
  const content = (moves) =>
    moves.map(({ id, createdAt, updatedAt, gameId, characterId, ...fields }) => fields);
  await fc.assert(
    fc.asyncProperty(filled, fc.array(typed, { minLength: 1 }), async (character, table) => {
      const [from, to] = [await workspace(), await workspace()];
      for (const values of table)
        await from.store.write((tx) =>
          saveMove(tx, { gameId: from.game.id }, { ...values, character }),
        );
      const csv = await exportTables(from.store, await from.store.list('characters'));
      const formulas = Papa.parse(csv, { delimiter: ',' })
        .data.flat()
        .filter((text) => /^\s*[=+@-]/.test(text) && !/^[+-]\d+$/.test(text));
      expect(formulas).toEqual([]);
      await to.run([sourceOf(csv)]);
      expect(content(await to.moves())).toEqual(content(await from.moves()));
      expect(await to.store.list('characters')).toMatchObject([{ name: character }]);
    }),
    { seed: 3, numRuns: 60 },
  );
});
