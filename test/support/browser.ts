import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { serve } from '../../scripts/serve';

export { expect };
export const DESKTOP = { width: 1360, height: 820 };

const isLocal = (url) =>
  !url.protocol.startsWith('http') || ['127.0.0.1', 'localhost'].includes(url.hostname);

/** Blocks requests that would leave this machine, and records them with any page error. */
export async function guard(context, faults) {
  context.on('weberror', (failure) => faults.push(`Page error: ${failure.error().stack}`));
  await context.route(
    (url) => !isLocal(url),
    (route) => {
      faults.push(`Request off this machine: ${route.request().url()}`);
      return route.abort();
    },
  );
}

export const test = base.extend({
  /** The dev entry by default, which can be seeded. `test.use({ build: 'release' })` for `dist/`. */
  build: ['dev', { option: true }],
  site: async ({ build }, provide) => {
    const site = await serve(build === 'release' ? 'dist' : 'dev/dist');
    await provide(site);
    site.stop();
  },
  baseURL: ({ site }, provide) => provide(site.url),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  faults: async ({}, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },
  context: async ({ context, faults }, provide) => {
    await guard(context, faults);
    await provide(context);
  },
  /** Opens a page in a browser profile of its own: another device. */
  newDevice: async ({ browser, faults }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await guard(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Opens the app at an address, past onboarding. */
export async function openApp(page, path = '/', preferences = {}) {
  await page.addInitScript(
    (state) => {
      if (window !== top || !location.host) return;
      localStorage['hitstop.preferences'] ??= JSON.stringify({ state, version: 0 });
    },
    { onboarded: true, ...preferences },
  );
  await page.goto(path);
  await expect(page.getByRole('navigation')).toBeVisible();
}

/** Runs `work(tx, argument)` in the page, as one write to the dev entry's store. */
export async function seed(page, work, argument = null) {
  await page.waitForFunction('globalThis.hitstop');
  return page.evaluate(`hitstop.store.write((tx) => (${work})(tx, ${JSON.stringify(argument)}))`);
}

/** Opens the app with Tekken 8 and Kazuya in it, and returns `add(type, fields)` for more. */
export async function openWithGame(page, path = '/', gameFields = {}) {
  await openApp(page, path);
  const add = (type, fields) =>
    seed(page, (tx, [kind, given]) => tx.create(kind, given), [type, fields]);
  const game = await add('games', {
    name: 'Tekken 8',
    mainCharacter: 'Kazuya',
    notation: 'tekken',
    ...gameFields,
  });
  const main = await add('characters', { gameId: game.id, name: game.mainCharacter });
  return { game, gameId: game.id, main, add };
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const dialog = (page) => page.getByRole('dialog');
/** Text on the screen in front. Screens under it stay in the page, hidden. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** Presses a button that opens the file picker, and picks files by path or content. */
export async function pick(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}

/** Presses a button that downloads a file, and returns the file's text. */
export async function download(page, name) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return readFile(await (await started).path(), 'utf8');
}
