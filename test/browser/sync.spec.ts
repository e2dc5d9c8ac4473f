import { setSubscription } from '../../dev/server/standInStore';
import {
  button,
  dialog,
  expect,
  field,
  openApp,
  openWithGame,
  seed,
  shown,
  tab,
} from '../support/browser';
import { signIn, syncNow, syncSays, test, uniqueEmail } from '../support/cloudBrowser';

async function visit(page, area, section) {
  await tab(page, area).click();
  await tab(page, section).click();
}

async function addTech(page, name) {
  await visit(page, 'Notes', 'Tech Library');
  await button(page, 'Add tech').first().click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

/** A Pro player's first device, synced, with Settings open. */
async function proDevice(page) {
  const workspace = await openWithGame(page, '/settings');
  const tech = await workspace.add('techs', { gameId: workspace.gameId, name: 'Electric' });
  const email = uniqueEmail('pro');
  await signIn(page, email);
  await syncSays(page, 'Up to date');
  return { ...workspace, tech, email };
}

async function freshDevice(newDevice, email) {
  const page = await newDevice();
  await openApp(page, '/settings');
  await signIn(page, email);
  return page;
}

test('check 9: offline, a note saves and the Sync button says so', async ({ page, context }) => {
  await proDevice(page);
  await visit(page, 'Notes', 'Matchups');
  await page.getByRole('button', { name: /^Kazuya/ }).click();
  await button(page, 'Add note').first().click();
  await field(page, 'Note').fill('Sidestep left');
  await context.setOffline(true);
  await expect(shown(page, 'You are offline. Changes are saved on this device.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await expect(shown(page, 'Sidestep left')).toBeVisible();

  await tab(page, 'Me').click();
  await expect(button(page, 'Offline')).toBeDisabled();
  await expect(shown(page, '1 change')).toBeVisible();
  await context.setOffline(false);
  await syncSays(page, 'Up to date');
});

test('check 10: a tech made on one device appears on another', async ({ page, newDevice }) => {
  const { email } = await proDevice(page);
  const other = await freshDevice(newDevice, email);
  await syncSays(other, 'Up to date');
  await addTech(page, 'Wavedash');
  await tab(page, 'Me').click();
  await syncNow(page);
  await syncNow(other);
  await visit(other, 'Notes', 'Tech Library');
  await expect(shown(other, 'Wavedash')).toBeVisible();
});

test('check 11: after a lapse, old records download and new ones stay local', async ({
  page,
  newDevice,
}) => {
  const { email } = await proDevice(page);
  await setSubscription(email, Date.now() - 1);
  const fresh = await freshDevice(newDevice, email);
  await expect(shown(fresh, 'Sync paused')).toBeVisible();
  await syncSays(fresh, 'Downloads only');
  await visit(fresh, 'Notes', 'Tech Library');
  await expect(shown(fresh, 'Electric')).toBeVisible();
  await addTech(fresh, 'Wavedash');
  await tab(fresh, 'Me').click();
  await syncNow(fresh, 'Downloads only');
  await expect(shown(fresh, '1 change')).toBeVisible();
  await syncNow(page);
  expect(await seed(page, (tx) => tx.count('techs'))).toBe(1);

  await tab(fresh, 'Home').click();
  await button(fresh, 'Dismiss').click();
  await expect(fresh.getByRole('status').getByText('Sync paused')).toBeHidden();
});

test('syncs at launch and every 5 minutes, in one request if nothing changed', async ({ page }) => {
  await page.clock.install();
  const { add, gameId } = await proDevice(page);
  await add('techs', { gameId, name: 'Before the launch' });
  await page.reload();
  await syncSays(page, 'Up to date');
  await add('techs', { gameId, name: 'After it' });
  await syncSays(page, 'Ready to sync');
  await page.clock.fastForward('05:01');
  await syncSays(page, 'Up to date');

  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await syncNow(page);
  expect(requests).toEqual([expect.stringContaining('documents:batchGet')]);
});

test('retries by itself when the network is cut in mid-upload', async ({ page, newDevice }) => {
  const { gameId, email } = await proDevice(page);
  await seed(
    page,
    (tx, id) => tx.createMany('techs', Array(120).fill({ gameId: id, name: 'Tech' })),
    gameId,
  );
  let commits = 0;
  await page.route(/documents:commit/, (route) =>
    ++commits > 1 ? route.abort() : route.continue(),
  );
  await button(page, 'Sync now').click();
  await syncSays(page, 'Sync did not finish');
  await expect(shown(page, '70 changes')).toBeVisible();
  await page.unrouteAll();
  await syncSays(page, 'Up to date');

  const other = await freshDevice(newDevice, email);
  await syncSays(other, 'Up to date');
  expect(await seed(other, (tx) => tx.count('techs'))).toBe(121);
});

test('keeps text being typed, and the text that it replaces', async ({ page, newDevice }) => {
  const { email, tech } = await proDevice(page);
  const other = await freshDevice(newDevice, email);
  await syncSays(other, 'Up to date');
  await visit(other, 'Notes', 'Tech Library');
  await shown(other, 'Electric').click();
  await other.getByRole('button', { name: /^Edit/ }).first().click();
  await field(other, 'Description').fill('Half typed');

  await seed(
    page,
    (tx, id) => tx.update('techs', id, { name: 'EWGF', description: 'From the desk' }),
    tech.id,
  );
  await syncNow(page);
  await other.context().setOffline(true);
  await other.context().setOffline(false);
  await expect(field(other, 'Name')).toHaveValue('EWGF');
  await expect(field(other, 'Description')).toHaveValue('Half typed');
  await button(other, 'Save').click();
  await tab(other, 'Me').click();
  await syncNow(other);

  await syncNow(page);
  await page.goto('/deleted');
  await shown(page, 'Replaced text').click();
  await expect(page.getByText('From the desk')).toBeVisible();
});

test('offers to merge a game that both devices added', async ({ page, newDevice }) => {
  const { email } = await proDevice(page);
  const other = await newDevice();
  const { add, gameId, main } = await openWithGame(other, '/settings');
  await add('matchupNotes', { gameId, opponentCharacterId: main.id, body: 'Mirror match' });
  await signIn(other, email);
  await syncSays(other, 'Up to date');
  await tab(other, 'Games').click();
  await button(other, 'Merge Tekken 8').click();
  await button(dialog(other), 'Merge').click();
  await expect(shown(other, 'Merged into one Tekken 8')).toBeVisible();
  await tab(other, 'Settings').click();
  await syncNow(other);

  await syncNow(page);
  await visit(page, 'Notes', 'Matchups');
  await expect(page.getByRole('button', { name: /^Kazuya/ })).toHaveAccessibleName(/1 note$/);
  expect(await seed(page, (tx) => tx.count('games'))).toBe(1);
});
