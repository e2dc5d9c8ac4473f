import { RECORD_TYPES } from '../../src/domain/records';
import { PAGE_SIZE } from '../../src/services/sync/download';
import { eraseRecords } from '../../src/services/sync/eraseRecords';
import { requeueLeftovers } from '../../src/services/sync/summary';
import { BATCH_SIZE } from '../../src/services/sync/upload';
import { createEveryRecord } from '../support/everyRecord';
import { commitNow, cut, deviceOf, inCloud, syncInTurn, twoDevices } from './devices';

/** Uploads a later version of a record as another app might, with no validation. */
async function plant(account, device, { id }, changes, envelope) {
  const [entry] = await device.store.entries('id = ?', [id]);
  const fields = { ...entry.fields, ...changes };
  const planted = { ...entry, fields, updatedAt: entry.updatedAt + 500, ...envelope };
  await commitNow(account, [planted]);
}

it('carries every type of record to a second device', async () => {
  const { a, b } = await twoDevices();
  const made = await a.store.write((tx) => createEveryRecord(tx, 'Street Fighter 6'));
  await syncInTurn(a, b);
  for (const type of RECORD_TYPES) expect(await b.get(type, made[type])).toEqual(made[type]);
  expect(await a.summary()).toMatchObject({ queued: 0 });
});

it('makes one request when nothing has changed, also straight after an upload', async () => {
  const { account, a, b } = await twoDevices();
  const calls = ['readHead', 'readPage', 'commit'].map((name) => jest.spyOn(account.remote, name));
  await syncInTurn(a, b);
  expect(calls.map(({ mock }) => mock.calls.length)).toEqual([2, 0, 0]);
});

it('never reads its own uploads back, and misses nothing that follows them', async () => {
  const { a, b, gameId } = await twoDevices();
  await a.addTechs(gameId, BATCH_SIZE + 10);
  expect(await a.sync({ remote: { readPage: cut } })).toBe('synced');
  await b.add('techs', { gameId, name: 'Hellsweep' });
  await syncInTurn(b);
  const onProgress = jest.fn();
  await a.sync({ onProgress });
  expect(onProgress.mock.calls).toEqual([[{ phase: 'downloading', done: 1 }]]);
  expect(await a.contents()).toEqual(await b.contents());
});

it.each([10, BATCH_SIZE + 10])('downloads what lands during an upload of %d', async (count) => {
  const { account, a, b, gameId } = await twoDevices();
  await a.addTechs(gameId, count);
  await b.add('techs', { gameId, name: 'Hellsweep' });
  const commit = jest
    .fn(account.remote.commit)
    .mockImplementationOnce((...batch) => account.remote.commit(...batch).finally(b.sync));
  await a.sync({ remote: { commit } });
  expect(await a.names('techs')).toContain('Hellsweep');
});

it('downloads an offline edit that is uploaded late', async () => {
  const { a, b, gameId, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'Written on the train' });
  await b.add('techs', { gameId, name: 'Hellsweep' });
  await syncInTurn(b, a, b);
  expect(await b.names('techs')).toEqual(['Hellsweep', 'Written on the train']);
});

it('misses nothing while three devices upload at once', async () => {
  const { account, a, b, gameId } = await twoDevices();
  const devices = [a, b, await deviceOf(account)];
  await Promise.all(
    devices.map(async (device) => {
      for (let round = 0; round < 8; round++) {
        await device.addTechs(gameId, 10);
        await device.sync().catch((error) => expect(error.key).toBe('sync.unreachable'));
      }
    }),
  );
  await syncInTurn(...devices, ...devices);
  for (const device of devices) expect(await device.store.count('techs')).toBe(241);
});

it('keeps newer data when a timed-out write lands afterwards', async () => {
  const { account, a, b, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'Older' });
  const commit = jest.fn(cut);
  await expect(a.sync({ remote: { commit } })).rejects.toThrow();
  await b.edit('techs', tech, { name: 'Newer' });
  await syncInTurn(b);
  expect(await account.remote.commit(...commit.mock.lastCall)).toBe(false);
  await syncInTurn(a);
  expect(await a.names('techs')).toEqual(['Newer']);
});

it('does not send a batch again when only its reply was lost', async () => {
  const { account, a, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'Landed' });
  const loseReply = (...batch) => account.remote.commit(...batch).then(cut);
  await expect(a.sync({ remote: { commit: loseReply } })).rejects.toThrow();
  expect(await a.summary()).toMatchObject({ queued: 1 });
  expect(await a.sync({ remote: { commit: cut } })).toBe('synced');
  expect(await a.summary()).toMatchObject({ queued: 0 });
  expect(await a.lostWords()).toEqual([]);
});

it('uploads an edit that is made while its earlier version is in flight', async () => {
  const { account, a, b, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'First' });
  const commit = jest.fn(account.remote.commit).mockImplementationOnce(async (...batch) => {
    await a.edit('techs', tech, { name: 'Second' });
    return account.remote.commit(...batch);
  });
  await a.sync({ remote: { commit } });
  await syncInTurn(b);
  expect(await b.names('techs')).toEqual(['Second']);
});

it('downloads and tries again, without asking about Pro, when the head moved', async () => {
  const { account, a, b, gameId, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'Older' });
  await a.add('techs', { gameId, name: 'Wavedash' });
  const commit = jest.fn(account.remote.commit).mockImplementationOnce(async (...batch) => {
    await b.edit('techs', tech, { name: 'Newer' });
    await syncInTurn(b);
    return account.remote.commit(...batch);
  });
  expect(await a.sync({ remote: { commit } })).toBe('synced');
  await syncInTurn(b);
  expect(await b.names('techs')).toEqual(['Newer', 'Wavedash']);
  expect(account.recheckPro).not.toHaveBeenCalled();
});

it('resumes a cut upload and a cut download where they stopped', async () => {
  const { account, a, b, gameId } = await twoDevices();
  await a.addTechs(gameId, PAGE_SIZE + 10);
  const commit = jest.fn(cut).mockImplementationOnce(account.remote.commit);
  await expect(a.sync({ remote: { commit } })).rejects.toThrow();
  expect(await a.summary()).toMatchObject({ queued: PAGE_SIZE + 10 - BATCH_SIZE });
  await syncInTurn(a);

  const readPage = jest.fn(cut).mockImplementationOnce(account.remote.readPage);
  await expect(b.sync({ remote: { readPage } })).rejects.toThrow();
  const onProgress = jest.fn();
  await b.sync({ onProgress });
  expect(onProgress.mock.calls).toEqual([[{ phase: 'downloading', done: 10 }]]);
  expect(await b.contents()).toEqual(await a.contents());
});

it('writes nothing more once it is cancelled', async () => {
  const { account, a, b, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'In flight' });
  await syncInTurn(a);
  const cancel = new AbortController();
  const readPage = async (...page) => {
    cancel.abort();
    await b.store.write(eraseRecords);
    return account.remote.readPage(...page);
  };
  await expect(b.sync({ remote: { readPage }, signal: cancel.signal })).rejects.toThrow();
  expect(await b.contents()).toEqual([]);
});

it('sets one refused record aside, and uploads the rest of its batch', async () => {
  const { a, b, gameId } = await twoDevices();
  const techs = await a.addTechs(gameId, 60);
  // Firestore cannot hold a list of lists.
  await a.edit('techs', techs[17], { routes: [['df+2']] });
  await syncInTurn(a, b);
  expect(await b.store.count('techs')).toBe(60);
  const report = { queued: 0, setAside: 1, setAsideExamples: [{ id: techs[17].id }] };
  expect(await a.summary()).toMatchObject(report);
  expect(await a.sync({ remote: { commit: cut } })).toBe('synced');

  await a.edit('techs', techs[17], { routes: null });
  await syncInTurn(a, b);
  expect(await b.store.count('techs')).toBe(61);
});

it('pauses, and sets nothing aside, when every write is refused', async () => {
  const { account, a, gameId } = await twoDevices();
  await a.addTechs(gameId, 3);
  await account.setPro(false);
  expect(await a.sync({ recheckPro: async () => true })).toBe('paused');
  expect(await a.summary()).toMatchObject({ queued: 3, setAside: 0 });
});

it('skips and counts an invalid download, which blocks nothing', async () => {
  const { account, a, b, gameId, tech } = await twoDevices();
  await plant(account, a, tech, { name: 42 });
  await a.add('techs', { gameId, name: 'Wavedash' });
  await syncInTurn(a, b);
  expect(await b.names('techs')).toEqual(['Electric', 'Wavedash']);
  await b.store.write(requeueLeftovers);
  await syncInTurn(b);
  expect(await b.summary()).toMatchObject({ skipped: 1 });

  await a.edit('techs', tech, { name: 'Mended' });
  await syncInTurn(a, b);
  for (const device of [a, b]) expect(await device.summary()).toMatchObject({ skipped: 0 });
});

it('takes a tombstone on its envelope alone', async () => {
  const { account, a, b, tech } = await twoDevices();
  await plant(account, a, tech, { name: 42 }, { deleted: true });
  await syncInTurn(b);
  expect(await b.names('techs')).toEqual([]);
  expect(await b.summary()).toMatchObject({ skipped: 0 });
});

it('keeps fields from a newer app through an edit on an older one', async () => {
  const { account, a, b, tech } = await twoDevices();
  await plant(account, a, tech, { difficulty: { stars: 4 } });
  await syncInTurn(b);
  await b.edit('techs', tech, { name: 'EWGF' });
  await syncInTurn(b, a);
  const both = { name: 'EWGF', difficulty: { stars: 4 } };
  expect(await inCloud(account.user, 'techs', tech.id)).toMatchObject(both);
  expect(await a.get('techs', tech)).toMatchObject(both);
});
