import axe from 'axe-core';
import de from '../../src/locales/de.json';
import en from '../../src/locales/en.json';
import { ROUTE_NAMES } from '../../src/screens/routes';
import { button, DESKTOP, dialog, expect, field, openApp, shown, test } from '../support/browser';
import { signIn, uniqueEmail, withEmulators } from '../support/cloudBrowser';
import { layoutFaults } from '../support/layoutFaults';
import { openWithSample } from '../support/sample';
import { moveTo, settle, tour } from '../support/tour';

/** One-line previews of the player's own text, which a tap opens whole. */
const PREVIEWS = ['Make them afraid to duck, then sweep.', 'Weekly finals, my loss'];

async function axeFaults(page, options = {}) {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (given) => (await window.axe.run(given)).violations,
    { resultTypes: ['violations'], selectors: false, ...options },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs every rule, then changes to the other theme, in which only colours differ. */
async function axeFaultsInBothThemes(page) {
  const faults = await axeFaults(page);
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const colorScheme = dark ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(`document.documentElement.style.colorScheme === '${colorScheme}'`);
  const runOnly = ['color-contrast', 'link-in-text-block'];
  return [...faults, ...(await axeFaults(page, { runOnly }))];
}

async function expectSoundTour(page, strings, moreFaults = async () => []) {
  test.slow();
  const faults = [];
  const routes = await tour(page, strings, async (stop) => {
    const found = [...(await page.evaluate(layoutFaults, PREVIEWS)), ...(await moreFaults(page))];
    faults.push(...found.map((fault) => `${stop}: ${fault}`));
  });
  expect(faults).toEqual([]);
  expect(routes).toEqual(new Set(ROUTE_NAMES));
}

test('every phone screen fits, and passes axe in light and dark', ({ page }) =>
  expectSoundTour(page, en, axeFaultsInBothThemes));

test('every screen fits with text at 200%', async ({ page, context }) => {
  const browserSettings = await context.newCDPSession(page);
  await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expectSoundTour(page, en);
  await expect(shown(page, en.planRun.leave)).toHaveCSS('font-size', '32px');
  await expect(page.getByRole('textbox').first()).toHaveCSS('font-size', '32px');
});

test('the offer and a signed-in account fit 320 points, and pass axe', async ({
  page,
  context,
}) => {
  const faultsBeside = async (name) => {
    await expect(button(page, name)).toBeEnabled({ timeout: 90_000 });
    await settle(page);
    return [...(await page.evaluate(layoutFaults, [])), ...(await axeFaultsInBothThemes(page))];
  };
  await withEmulators(context);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/pro');
  await page.evaluate('hitstop.hideDevMenu()');
  expect(await faultsBeside('Start free trial')).toEqual([]);

  await moveTo(page, 'Settings');
  await signIn(page, uniqueEmail('pro'));
  expect(await faultsBeside('Sync now')).toEqual([]);
});

test('the layout check notices each kind of fault', async ({ page }) => {
  await page.setContent(`
    <button style="width: 60px; height: 30px">Small</button>
    <p style="width: 20px; overflow: hidden">Clipped</p>
    <p style="height: 5px; overflow: hidden">Low</p>
    <p style="width: 30px; overflow-wrap: anywhere">Broken</p>
    <p style="margin-left: 370px">Outside</p>
    <p><span style="position: absolute">Over</span><span>Under</span></p>`);
  expect(await page.evaluate(layoutFaults, [])).toEqual([
    '“Broken” is broken across lines',
    '“Clipped” is cut at the side',
    '“Low” is cut short',
    '“Outside” is cut at the side',
    '“Over” overlaps “Under”',
    '“Small” is only 60 by 30',
  ]);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  test('every screen fits 320 points', ({ page }) => expectSoundTour(page, de));
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP });

  test('every screen fits, and passes axe in light and dark', ({ page }) =>
    expectSoundTour(page, en, axeFaultsInBothThemes));

  test('a note is written and found by keyboard, and dialogs hold and return focus', async ({
    page,
  }) => {
    const { keyboard } = page;
    const focused = page.locator(':focus');
    const tabTo = async (target) => {
      await target.waitFor();
      for (let left = 60; left > 0 && (await target.and(focused).count()) === 0; left--)
        await keyboard.press('Tab');
      await expect(target).toBeFocused();
      await expect(target).not.toHaveCSS('outline-style', 'none');
    };
    const enter = async (target) => {
      await tabTo(target);
      await keyboard.press('Enter');
    };
    await openWithSample(page);
    await page.evaluate('hitstop.hideDevMenu()');

    await enter(button(page, 'Matchups'));
    const paul = page.getByRole('button', { name: /^Paul, / });
    await enter(paul);
    const addNote = button(page, 'Add note');
    await expect(addNote).toBeVisible();
    await expect(paul).toBeFocused();

    await enter(button(page, 'More'));
    await expect(dialog(page).locator(':focus')).toHaveCount(1);
    const stops = await dialog(page).getByRole('button').count();
    for (const key of ['Tab', 'Shift+Tab']) {
      for (let pressed = 0; pressed <= stops; pressed++) {
        await keyboard.press(key);
        await expect(dialog(page).locator(':focus')).toHaveCount(1);
      }
    }
    await keyboard.press('Escape');
    await expect(button(page, 'More')).toBeFocused();

    await enter(addNote);
    await expect(field(page, 'Note')).toBeFocused();
    await keyboard.type('Sidestep the hammer');
    await enter(button(page, 'Save'));
    await expect(shown(page, 'Sidestep the hammer')).toBeVisible();
    await expect(addNote).toBeFocused();

    await keyboard.type('gq');
    await enter(page.getByRole('button', { name: /^Watching.*Weekly finals/ }));
    await enter(button(page, 'Search everything Ctrl K'));
    await expect(page.getByRole('searchbox')).toBeFocused();
    await keyboard.type('sidestep');
    await enter(page.getByRole('button', { name: /Sidestep the hammer/ }));
    await expect(page.getByRole('heading', { name: 'Paul' })).toBeVisible();
  });
});
