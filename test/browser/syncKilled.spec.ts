import { button, expect, openApp, openWithGame, seed } from '../support/browser';
import {
  signIn,
  syncNow,
  syncSays,
  test,
  uniqueEmail,
  withEmulators,
} from '../support/cloudBrowser';
import { startBrowser } from '../support/laptop';

const addTechs = (page, gameId, count) =>
  seed(page, (tx, [id, n]) => tx.createMany('techs', Array(n).fill({ gameId: id, name: 'Tech' })), [
    gameId,
    count,
  ]);

/** Starts a sync, and kills the browser when the cloud has answered its second such request. */
async function killDuring(page, requests) {
  const context = page.context();
  const devTools = await context.browser().newBrowserCDPSession();
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  let seen = 0;
  await page.route(requests, async (route) => {
    if (++seen < 2) return route.continue();
    await route.fetch();
    process.kill(processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  });
  await Promise.all([
    context.waitForEvent('close', { timeout: 60_000 }),
    button(page, 'Sync now').click(),
  ]);
}

test('loses and repeats nothing when killed in mid-download and in mid-upload', async ({
  page,
  baseURL,
  faults,
}, testInfo) => {
  test.slow();
  async function launch() {
    const context = await startBrowser({ baseURL, faults }, testInfo);
    await withEmulators(context);
    const laptop = await context.newPage();
    await openApp(laptop, '/settings');
    return laptop;
  }
  const email = uniqueEmail('pro');
  const { gameId } = await openWithGame(page, '/settings');
  await signIn(page, email);
  let laptop = await launch();
  await signIn(laptop, email);
  await laptop.context().close();

  laptop = await launch();
  await syncSays(laptop, 'Up to date');
  await addTechs(page, gameId, 300);
  await syncNow(page);
  await killDuring(laptop, /:runQuery/);

  laptop = await launch();
  await syncSays(laptop, 'Up to date');
  await addTechs(laptop, gameId, 120);
  await killDuring(laptop, /documents:commit/);

  laptop = await launch();
  await syncSays(laptop, 'Up to date');
  await syncNow(page);
  for (const device of [page, laptop])
    expect(await seed(device, (tx) => tx.count('techs'))).toBe(420);
  await laptop.context().close();
});
