import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import { declarationOf } from '../../src/domain/records';
import { characterNamed } from '../../src/services/characters';
import { listLostTexts } from '../../src/services/database/lostTexts';
import { eraseForever, listDeletions, restoreDeletion } from '../../src/services/recentlyDeleted';
import { mergeGames } from '../../src/services/sync/mergeGames';
import { cut, DAY, deviceOf, proAccount, steppingClock, syncInTurn } from './devices';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 5) }, (_, at) => at + 1);
const STEPS = 70;

/** The field that the simulated player writes in, for each type that they make. */
const WRITTEN = { techs: 'name', matchupNotes: 'body', moveRows: 'myNotes', notebookPages: 'body' };

function diceFor(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_000 });
  const below = (limit) => rolls.pop() % limit;
  return { below, pick: (list) => list[below(Math.max(1, list.length))] };
}

/** What a player does. `owed` holds each saved text until they remove it. */
function playerActions({ below, pick }, owed) {
  let texts = 0;
  async function write(save) {
    const text = `<${++texts}>`;
    await save(text);
    owed.add(text);
  }

  async function add(tx) {
    const games = await tx.list('games');
    const game = (below(8) > 0 && pick(games)) || (await tx.create('games', { name: 'Tekken 8' }));
    const gameId = game.id;
    const { id: characterId } = await characterNamed(tx, gameId, pick(['Paul', 'Law', 'King']));
    const type = pick(Object.keys(WRITTEN));
    const notebook =
      pick(await tx.list('notebooks')) ?? (await tx.create('notebooks', { gameId, title: 'Lab' }));
    const place = {
      techs: { gameId, characterId },
      matchupNotes: { gameId, opponentCharacterId: characterId },
      moveRows: { gameId, characterId, input: pick(['1', '2']) },
      notebookPages: { notebookId: notebook.id },
    }[type];
    await write((text) => tx.create(type, { ...place, [WRITTEN[type]]: text }));
  }

  async function edit(tx) {
    const [type, field] = pick(Object.entries(WRITTEN));
    const record = pick(await tx.list(type));
    if (!record) return;
    for (const seen of record[field].match(/<\d+>/g)) owed.delete(seen);
    await write((text) => tx.update(type, record.id, { [field]: text }));
  }

  async function remove(tx) {
    const type = pick(['games', 'characters', 'notebooks', ...Object.keys(WRITTEN)]);
    const record = pick((await tx.list(type)).filter(({ sameAs }) => !sameAs));
    if (record) await tx.remove(type, record.id);
  }

  async function restoreOrErase(tx) {
    const deletion = pick(await listDeletions(tx));
    if (!deletion) return;
    if (below(2)) return restoreDeletion(tx, deletion);
    // The player gives up only the words that this device holds, not an edit made elsewhere.
    const held = async () => JSON.stringify([await tx.entries('1'), await listLostTexts(tx)]);
    const before = await held();
    await eraseForever(tx, deletion.ids);
    const after = await held();
    for (const text of owed) if (before.includes(text) && !after.includes(text)) owed.delete(text);
  }

  async function tidy(tx) {
    await tx.reorder(
      'notebookPages',
      (await tx.list('notebookPages')).map(({ id }) => id).reverse(),
    );
    const game = pick(await tx.list('games'));
    if (game) await tx.update('games', game.id, { safeLimit: -1 - below(20) });
    if (below(2)) await mergeGames(tx, 'Tekken 8');
  }

  return [add, add, add, edit, edit, edit, remove, restoreOrErase, tidy];
}

async function play(seed) {
  const dice = diceFor(seed);
  const { below, pick } = dice;
  const account = await proAccount();
  const clock = steppingClock();
  const newId = () => uuid({ random: Uint8Array.from({ length: 16 }, () => below(256)) });
  const devices = await Promise.all(
    [0, DAY, -DAY].map((skew) => deviceOf(account, { now: () => clock() + skew, newId })),
  );
  const owed = new Set();
  const actions = playerActions(dice, owed);
  const delayed = [];
  const { readPage, commit } = account.remote;

  const faultyFor = (device) => ({
    readPage: (...page) => (below(20) === 0 ? cut() : readPage(...page)),
    async commit(...batch) {
      const fault = below(12);
      if (fault === 0) return commit(...batch).then(cut);
      if (fault === 1) return cut(delayed.push(batch));
      if (fault === 2) await device.store.write(pick(actions));
      if (fault === 3) await pick(devices.filter((other) => other !== device)).sync();
      return commit(...batch);
    },
  });

  let lapsedUntil = -1;
  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const roll = below(40);
    if (step === lapsedUntil) await account.setPro(true);
    if (roll === 0) {
      lapsedUntil = step + 10;
      await account.setPro(false);
    } else if (roll < 3 && delayed.length > 0) {
      await commit(...delayed.shift());
    } else if (roll < 11) {
      await device
        .sync({ remote: faultyFor(device) })
        .catch((error) => expect(error.message).toBe('The network was cut'));
    } else {
      await device.store.write(pick(actions));
    }
  }
  await account.setPro(true);
  for (const batch of delayed) await commit(...batch);
  return { account, devices, owed };
}

async function syncUntilQuiet(account, devices) {
  for (let round = 0; round < 6; round++) {
    const before = await account.remote.readHead();
    await syncInTurn(...devices);
    if ((await account.remote.readHead()).batches === before.batches) return;
  }
  throw new Error('The devices keep uploading');
}

it.concurrent.each(SEEDS)('three devices converge and lose no edit: seed %d', async (seed) => {
  const { account, devices, owed } = await play(seed);
  await syncUntilQuiet(account, devices);
  const fresh = await deviceOf(account);
  await syncInTurn(fresh);

  const contents = await fresh.contents();
  for (const device of devices) expect(await device.contents()).toEqual(contents);

  const lost = await Promise.all(devices.map((device) => device.lostWords()));
  const reachable = JSON.stringify([contents.filter(({ fields }) => !fields?.sameAs), lost]);
  expect([...owed].filter((text) => !reachable.includes(text))).toEqual([]);

  const shown = contents.filter(({ deleted, fields }) => !deleted && !fields.sameAs);
  const parentIds = shown.flatMap(({ type, fields }) =>
    ['gameId', ...(declarationOf(type).parents ?? [])].flatMap((name) => fields[name] ?? []),
  );
  expect(shown.map(({ id }) => id)).toEqual(expect.arrayContaining(parentIds));
  const roster = shown
    .filter(({ type }) => type === 'characters')
    .map(({ fields }) => `${fields.gameId} ${fields.name}`);
  expect(roster).toEqual([...new Set(roster)]);
});
