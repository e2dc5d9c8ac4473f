import { writeBackup } from '../../src/services/backup';
import { count, exportBackup, offerBackup, textFile } from '../support/backups';
import {
  button,
  dialog,
  expect,
  field,
  openApp,
  openWithGame,
  pick,
  seed,
  shown,
  test,
} from '../support/browser';
import { storeWithGame } from '../support/database';
import { killBrowser, startBrowser } from '../support/laptop';

const NOTE = 'Step left 🥋 ثم عاقب '.repeat(200).trim();
const many = (make) => Array.from({ length: 3000 }, (_, at) => make(at));

/** Each job gets as far as its last tap, and returns that tap. */
const JOBS = [
  {
    name: 'a save',
    type: 'matchupNotes',
    total: 1,
    async prepare(page, main, again) {
      await openApp(page, `/matchups/${main.id}`);
      await button(page, 'Add note').click();
      if (!again) await field(page, 'Note').fill(NOTE);
      await expect(field(page, 'Note')).toHaveValue(NOTE);
      return () => button(page, 'Save').click();
    },
  },
  {
    name: 'an import',
    type: 'moveRows',
    total: 3000,
    async prepare(page, main) {
      await openApp(page, `/import?characterId=${main.id}`);
      const rows = ['input,startup,onBlock,onHit,notes', ...many((at) => `f+${at},10,-5,2,`)];
      return () => pick(page, 'Choose files', textFile('moves.csv', rows.join('\n')));
    },
  },
  {
    name: 'a restore',
    type: 'techs',
    total: 3000,
    async prepare(page) {
      const { store, game } = await storeWithGame({ name: 'Other' });
      await store.write((tx) =>
        tx.createMany(
          'techs',
          many((at) => ({ gameId: game.id, name: `Tech ${at}` })),
        ),
      );
      await openApp(page, '/settings');
      await offerBackup(page, await writeBackup(store));
      await expect(dialog(page)).toBeVisible();
      return () => button(page, 'Restore').click();
    },
  },
];

/** Stops SQLite's worker for good once a commit has overwritten two pages of the database file. */
function freezeInMidCommit() {
  const { write } = FileSystemSyncAccessHandle.prototype;
  let journal;
  let pages = 0;
  FileSystemSyncAccessHandle.prototype.write = function (...args) {
    journal ??= this;
    if (this !== journal && ++pages > 2) {
      console.log('frozen');
      for (;;);
    }
    return write.apply(this, args);
  };
}

async function expectIntact(page, type) {
  expect(await seed(page, (tx) => tx.sql('PRAGMA integrity_check'))).toEqual([
    { integrity_check: 'ok' },
  ]);
  expect([await count(page, 'characters'), await count(page, type)]).toEqual([1, 0]);
}

for (const { name, type, total, prepare } of JOBS) {
  test(`a browser killed half way through ${name} loses nothing`, async ({
    baseURL,
    faults,
  }, testInfo) => {
    let browser = await startBrowser({ baseURL, faults }, testInfo);
    let [page] = browser.pages();
    const { main } = await openWithGame(page);
    const finish = await prepare(page, main);
    await count(page, type);
    await page.workers()[0].evaluate(freezeInMidCommit);
    await Promise.all([page.waitForEvent('console', (line) => line.text() === 'frozen'), finish()]);
    await killBrowser(browser);

    browser = await startBrowser({ baseURL, faults }, testInfo);
    [page] = browser.pages();
    const retry = await prepare(page, main, true);
    await expectIntact(page, type);
    await retry();
    await expect.poll(() => count(page, type)).toBe(total);
    await browser.close();
  });

  test(`full storage refuses ${name} whole, which works once there is room`, async ({
    baseURL,
    faults,
  }, testInfo) => {
    const browser = await startBrowser({ baseURL, faults }, testInfo);
    const [page] = browser.pages();
    const devTools = await browser.newCDPSession(page);
    const setQuota = (quotaSize) =>
      devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
    const { main } = await openWithGame(page);
    await prepare(page, main);
    await count(page, type);
    await setQuota(1);
    await (
      await prepare(page, main, true)
    )();
    await expect(shown(page, /Free some space/)).toBeVisible();
    await expectIntact(page, type);
    await openApp(page, '/settings');
    expect(await exportBackup(page)).toContain('Kazuya');

    await setQuota(undefined);
    await (
      await prepare(page, main, true)
    )();
    await expect.poll(() => count(page, type)).toBe(total);
    await browser.close();
  });
}
