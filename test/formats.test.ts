import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readBackup, writeBackup } from '../src/services/backup';
import { mergeBackup } from '../src/services/database/merge';
import { openTestStore, sqliteDriver } from './support/database';

const FORMATS = join(__dirname, 'fixtures/formats');

describe.each(readdirSync(FORMATS))('what version %s stored', (version) => {
  const backup = readFileSync(join(FORMATS, version, 'backup.json'));
  const byId = (text) =>
    Object.fromEntries(JSON.parse(text).records.map((record) => [record.id, record]));

  async function expectWhole(store) {
    expect(byId(await writeBackup(store))).toMatchObject(byId(backup));
    const [note] = await store.list('matchupNotes', { matching: '意識' });
    const edited = await store.write((tx) => tx.update('matchupNotes', note.id, { tags: ['new'] }));
    expect(edited).toMatchObject({ body: '対空を意識する', tags: ['new'] });
  }

  it('opens whole as a database', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'hitstop-'));
    copyFileSync(join(FORMATS, version, 'hitstop.db'), join(folder, 'hitstop.db'));
    const driver = sqliteDriver(join(folder, 'hitstop.db'));
    const store = await openTestStore({ driver });
    await expectWhole(store);
    expect(await store.local('draft:game:new')).toEqual({ name: 'Half typed' });
    driver.db.close();
    rmSync(folder, { recursive: true });
  });

  it('restores whole as a backup', async () => {
    const store = await openTestStore();
    const { entries } = await readBackup({
      name: 'backup.json',
      size: backup.length,
      bytes: async () => backup,
    });
    await store.write((tx) => mergeBackup(tx, entries));
    await expectWhole(store);
  });
});
