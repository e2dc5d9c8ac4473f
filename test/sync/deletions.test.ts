import { RECORD_TYPES } from '../../src/domain/records';
import { eraseExpired } from '../../src/services/recentlyDeleted';
import { mergeInto } from '../../src/services/sync/owner';
import { createEveryRecord } from '../support/everyRecord';
import { commitNow, DAY, deviceOf, inCloud, syncInTurn, twoDevices } from './devices';

const ORDERS = ['deleting', 'other'];
const converge = (first, a, b) =>
  first === 'deleting' ? syncInTurn(a, b, a, b) : syncInTurn(b, a, b, a);

async function deleteForever(device, type, record) {
  await device.remove(type, record);
  await device.erase(record);
}

it('takes a child that arrives before its parent', async () => {
  const { account, a, b } = await twoDevices();
  const notebook = await a.add('notebooks', { title: 'Lab' });
  const page = await a.add('notebookPages', { notebookId: notebook.id, body: 'Early' });
  await commitNow(account, await a.store.entries('id = ?', [page.id]));
  await syncInTurn(b, a, b);
  expect([await b.names('notebooks'), await b.names('notebookPages')]).toEqual([
    ['Lab'],
    ['Early'],
  ]);
});

it('erases content from the cloud and from the other device', async () => {
  const { account, a, b, game, tech } = await twoDevices();
  await deleteForever(b, 'games', game);
  await syncInTurn(b, a);
  expect(
    Object.keys(await inCloud(account.user, 'techs', tech.id))
      .sort()
      .join(),
  ).toBe('createdAt,deleted,deletedWithParent,fingerprint,id,syncedAt,updatedAt');
  expect(await a.contents()).toMatchObject([{ fields: null }, { fields: null }]);
  expect(await a.lostWords()).toEqual([]);
});

it('keeps text that was never uploaded when its record is erased elsewhere', async () => {
  const { a, b, tech } = await twoDevices();
  await b.edit('techs', tech, { name: 'Unseen' });
  await deleteForever(a, 'techs', tech);
  await syncInTurn(a, b);
  expect([await b.names('techs'), await b.lostWords()]).toEqual([[], ['Unseen']]);
});

it('keeps uploaded text on the device that erased its record without seeing it', async () => {
  const { a, b, tech } = await twoDevices();
  await b.edit('techs', tech, { name: 'Unseen' });
  await deleteForever(a, 'techs', tech);
  await syncInTurn(b, a, b);
  expect([await b.names('techs'), await a.lostWords()]).toEqual([[], ['Unseen']]);
});

it('keeps an edit that lands between a download and the upload of an erasure', async () => {
  const { account, a, b, tech } = await twoDevices();
  await b.edit('techs', tech, { name: 'Unseen' });
  await deleteForever(a, 'techs', tech);
  const commit = (...batch) => b.sync().then(() => account.remote.commit(...batch));
  expect(await a.sync({ remote: { commit } })).toBe('synced');
  await syncInTurn(b);
  expect([await a.lostWords(), await b.lostWords()]).toEqual([['Unseen'], ['Unseen']]);
});

it.each(['the delete', 'a third device'])(
  'keeps an uploaded edit that %s replaced before the erasure',
  async (by) => {
    const { account, a, b, tech } = await twoDevices();
    const c = await deviceOf(account);
    await syncInTurn(c);
    await b.edit('techs', tech, { name: 'Unseen' });
    if (by === 'a third device') {
      await c.edit('techs', tech, { name: 'Seen' });
      await syncInTurn(b, c, a);
    }
    await a.remove('techs', tech);
    await syncInTurn(...(by === 'the delete' ? [b, a] : [a]));
    await a.erase(tech);
    await syncInTurn(a, b, c);
    expect([await b.lostWords(), await c.lostWords()]).toEqual([['Unseen'], []]);
  },
);

it('does not get erased words back by downloading them again', async () => {
  const { account, a, tech } = await twoDevices();
  await deleteForever(a, 'techs', tech);
  await a.store.write((tx) => mergeInto(tx, account.user));
  await syncInTurn(a);
  expect(await a.lostWords()).toEqual([]);
});

it('spares unseen words when a deletion arrives more than 30 days late', async () => {
  const { a, b, game, gameId, tech } = await twoDevices();
  const notebook = await a.add('notebooks', { gameId, title: 'Lab' });
  await a.add('notebookPages', { notebookId: notebook.id, body: 'Deleted' });
  await syncInTurn(a, b);
  await b.edit('techs', tech, { name: 'Unseen' });
  await b.add('techs', { gameId, name: 'Early' });
  await a.remove('techs', tech);
  await a.remove('games', game);
  await b.add('techs', { gameId, name: 'Late' });
  await b.add('notebookPages', { notebookId: notebook.id, body: 'Late page' });
  a.store.clockOffset = b.store.clockOffset = 40 * DAY;
  await syncInTurn(a, b, a);
  for (const device of [a, b]) await device.store.write(eraseExpired);
  await syncInTurn(a, b, a);

  expect(await Promise.all(['games', 'techs', 'notebookPages'].map(a.names))).toEqual([
    ['Recovered game'],
    ['Late'],
    ['Late page'],
  ]);
  expect((await b.lostWords()).sort()).toEqual(['Early', 'Late', 'Late page', 'Unseen']);
  expect(await b.contents()).toEqual(await a.contents());
  expect(JSON.stringify(await a.contents())).not.toMatch(/Tekken|Electric|Lab|"Deleted/);
});

it('erases both copies of a move that two devices had', async () => {
  const { a, b, gameId } = await twoDevices();
  for (const device of [a, b]) {
    const { id: characterId } = await device.add('characters', { gameId, name: 'Paul' });
    await device.add('moveRows', { gameId, characterId, input: 'qcf+2', myNotes: 'Secret' });
  }
  await syncInTurn(a, b, a);
  await deleteForever(a, 'moveRows', (await a.store.list('moveRows'))[0]);
  await syncInTurn(a, b);
  expect(JSON.stringify([await b.contents(), await b.lostWords()])).not.toContain('Secret');
});

describe.each(ORDERS)('when the %s device syncs first', (first) => {
  it('deletes a note with its game, restorably', async () => {
    const { a, b, game, gameId } = await twoDevices();
    await a.remove('games', game);
    await b.add('techs', { gameId, name: 'Late' });
    await converge(first, a, b);
    expect([await a.names('techs'), await b.names('techs')]).toEqual([[], []]);
    await a.restore('games', game);
    await syncInTurn(a, b);
    expect(await b.names('techs')).toEqual(['Electric', 'Late']);
  });

  it.each([false, true])(
    'revives all of a game that is edited later (erased: %s)',
    async (erased) => {
      const { a, b } = await twoDevices();
      const made = await a.store.write((tx) => createEveryRecord(tx, 'Street Fighter 6'));
      await syncInTurn(a, b);
      await a.remove('games', made.games);
      if (erased) await a.erase(made.games);
      await b.edit('games', made.games, { name: 'SF6' });
      await converge(first, a, b);
      for (const type of RECORD_TYPES) expect(await a.get(type, made[type])).not.toBeNull();
      expect(await b.contents()).toEqual(await a.contents());
    },
  );

  it('lets a restore beat an erasure, children included', async () => {
    const { a, b, game } = await twoDevices();
    await a.remove('games', game);
    await syncInTurn(a, b);
    await b.restore('games', game);
    await a.erase(game);
    await converge(first, a, b);
    expect([await a.names('games'), await a.names('techs')]).toEqual([['Tekken 8'], ['Electric']]);
    expect(await b.contents()).toEqual(await a.contents());
  });

  it('puts the late children of an erased game, and only those, in one recovered game', async () => {
    const { account, a, b, game, gameId } = await twoDevices();
    const paul = await a.add('characters', { gameId, name: 'Paul' });
    const c = await deviceOf(account);
    await syncInTurn(a, b, c);
    await deleteForever(a, 'games', game);
    const note = await b.add('matchupNotes', {
      gameId,
      opponentCharacterId: paul.id,
      body: 'Duck',
    });
    await c.add('techs', { gameId, name: 'Late' });
    await converge(first, a, b);
    await syncInTurn(c, a, b);

    const [recovered, ...others] = await a.store.list('games');
    expect([recovered.name, others]).toEqual(['Recovered game', []]);
    expect(await a.store.list('techs')).toMatchObject([{ name: 'Late', gameId: recovered.id }]);
    const { opponentCharacterId } = await a.get('matchupNotes', note);
    expect(await a.store.list('characters')).toMatchObject([
      { id: opponentCharacterId, gameId: recovered.id },
    ]);
    expect(await b.contents()).toEqual(await a.contents());
  });

  it.each([
    ['notebooks', 'notebookPages'],
    ['replays', 'replayNotes'],
    ['playerProfiles', 'rivalSets'],
    ['drills', 'drillLogs'],
    ['plans', 'planSteps'],
    ['quizzes', 'quizCards'],
    ['characters', 'moveRows'],
  ])('gives erased %s a stand-in for late %s', async (parent, child) => {
    const { a, b } = await twoDevices();
    const made = await a.store.write((tx) => createEveryRecord(tx, 'Street Fighter 6'));
    await syncInTurn(a, b);
    await deleteForever(a, parent, made[parent]);
    const [{ fields }] = await b.store.entries('id = ?', [made[child].id]);
    const late = await b.add(child, fields);
    await converge(first, a, b);
    expect(await a.store.list(child)).toMatchObject([{ id: late.id }]);
    expect(await a.names(parent)).toEqual([expect.stringMatching(/^Recovered /)]);
  });
});
