import fc from 'fast-check';
import { openTestStore } from '../../test/support/database';
import { createEveryRecord } from '../../test/support/everyRecord';
import { RECORD_TYPES } from '../domain/records';
import { Refusal } from '../domain/refusal';
import { readBackup, writeBackup } from './backup';
import { mergeBackup, previewBackup } from './database/merge';

const fileOf = (content) => {
  const bytes = Buffer.from(content);
  return { name: 'backup.json', size: bytes.length, bytes: async () => bytes };
};
const contents = async (store) =>
  (await store.entries('1 ORDER BY id')).map((entry) => ({ ...entry, authored: null }));

async function restore(store, text, options) {
  const { entries } = await readBackup(fileOf(text));
  await store.write((tx) => mergeBackup(tx, entries, options));
}

async function backedUp() {
  const store = await openTestStore();
  const made = await store.write((tx) => createEveryRecord(tx));
  return { store, made, text: await writeBackup(store) };
}

it('restores every record type whole across pages, and a second time changes nothing', async () => {
  const { store, made } = await backedUp();
  await store.write(async (tx) => {
    const names = Array.from({ length: 4100 }, (_, at) => `"مرحبا"\\ 🥋\n${at}`);
    await tx.createMany(
      'techs',
      names.map((name) => ({ gameId: made.games.id, name })),
    );
    await tx.remove('drills', made.drills.id);
  });
  const text = await writeBackup(store);
  const fresh = await openTestStore();
  await restore(fresh, text);
  expect(await contents(fresh)).toEqual(await contents(store));
  expect(new Set((await contents(fresh)).map(({ type }) => type))).toEqual(new Set(RECORD_TYPES));

  const listener = jest.fn();
  fresh.subscribe(listener);
  await restore(fresh, text);
  expect(listener).not.toHaveBeenCalled();
});

it('backs up an empty workspace', async () => {
  const text = await writeBackup(await openTestStore());
  expect((await readBackup(fileOf(text))).entries).toEqual([]);
});

it('keeps later edits and deletions, unless asked to bring the deleted back as a new edit', async () => {
  const { store, made, text } = await backedUp();
  await store.write((tx) => tx.update('techs', made.techs.id, { name: 'Later' }));
  await store.write((tx) => tx.remove('notebooks', made.notebooks.id));
  const { entries } = await readBackup(fileOf(text));
  expect(await previewBackup(store, entries)).toEqual({
    added: 0,
    updated: 0,
    removed: 0,
    deletedSince: 2,
  });
  await restore(store, text);
  const [tombstone] = await store.entries('id = ?', [made.notebooks.id]);
  expect(tombstone.deleted).toBe(true);

  await restore(store, text, { bringBackDeleted: true });
  expect((await store.get('notebooks', made.notebooks.id)).updatedAt).toBeGreaterThan(
    tombstone.updatedAt,
  );
  expect(await store.count('notebookPages')).toBe(1);
  expect((await store.get('techs', made.techs.id)).name).toBe('Later');
});

it.each([
  ['backup.foreign', () => 'input,startup\n5P,4'],
  ['backup.foreign', () => '{"notes":[]}'],
  ['backup.foreign', () => ''],
  ['backup.damaged', (text) => text.slice(0, -200)],
  ['backup.damaged', (text) => text.replace(/\n.*\n/, '\n')],
  ['backup.damagedRecord', (text) => text.replace('"Tekken 8"', '8')],
  ['backup.newer', (text) => text.replace('"version":1', '"version":2')],
])('refuses with %s', async (key, spoil) => {
  const { text } = await backedUp();
  await expect(readBackup(fileOf(spoil(text)))).rejects.toMatchObject({ key });
});

it('refuses an oversized file without reading it', async () => {
  await expect(readBackup({ name: 'big.json', size: 5e8 })).rejects.toMatchObject({
    key: 'backup.tooLarge',
  });
});

it('reads a backup that an editor saved with a byte-order mark and Windows line ends', async () => {
  const { text } = await backedUp();
  const { entries } = await readBackup(fileOf(`\uFEFF${text.replaceAll('\n', '\r\n')}`));
  expect(entries).toHaveLength(RECORD_TYPES.length);
});

it('either merges or refuses a file with random damage', async () => {
  const { text } = await backedUp();
  const splice = fc
    .tuple(fc.nat(text.length), fc.nat(12), fc.string({ maxLength: 4 }))
    .map(([at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut));
  const swapValue = fc
    .tuple(fc.nat(), fc.nat(), fc.boolean(), fc.jsonValue())
    .map(([row, key, inFields, value]) => {
      const backup = JSON.parse(text);
      const record = backup.records[row % backup.total];
      const target = inFields ? record.fields : record;
      target[Object.keys(target)[key % Object.keys(target).length]] = value;
      return JSON.stringify(backup);
    });
  await fc.assert(
    fc.asyncProperty(fc.oneof(splice, swapValue, fc.uint8Array()), async (damaged) => {
      const store = await openTestStore();
      const failure = await restore(store, damaged).catch((error) => error);
      if (failure) expect(failure).toBeInstanceOf(Refusal);
      expect(await contents(store)).toHaveLength(failure ? 0 : RECORD_TYPES.length);
    }),
    { seed: 8, numRuns: 400 },
  );
});
