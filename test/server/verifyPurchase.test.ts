import { getAuth } from 'firebase-admin/auth';
import { validate as isUuid } from 'uuid';
import { verifyPurchase } from '../../functions/src/verifyPurchase';
import { mockAppStore } from './appStore';
import { altered } from './certificates';
import { grantsOf, inDays, newPlayer, NOTHING_GRANTED, proUntil } from './players';
import { mockPlayStore } from './playStore';

jest.mock('firebase-functions/logger');

const mocks = {};
const stores = { apple: () => mocks.apple.verifier, google: () => mocks.google.verifier };
const verify = (player, sale) => verifyPurchase(stores, player, { receipt: sale?.receipt });
let uid;

async function expectRefusal(player, sale, code) {
  await expect(verify(player, sale)).rejects.toMatchObject({ code });
  expect(await grantsOf(player)).toEqual(NOTHING_GRANTED);
}

beforeAll(async () => {
  mocks.apple = await mockAppStore();
  mocks.google = await mockPlayStore();
});
afterAll(() => Object.values(mocks).forEach(({ server }) => server.close()));
beforeEach(async () => {
  for (const { server } of Object.values(mocks)) server.failWith = null;
  uid = await newPlayer();
});

describe.each(['apple', 'google'])('a subscription from %s', (store) => {
  const sell = (terms) => mocks[store].sell(terms);
  const failWith = (failure) => (mocks[store].server.failWith = failure);
  async function subscribe(terms) {
    const sale = sell(terms);
    await verify(uid, sale);
    return sale;
  }

  test.each(['active', 'trial', 'grace', 'cancelled'])('%s gives Pro to its end', async (state) => {
    const until = inDays(5);
    const renews = state !== 'cancelled';
    const entitlement = await verify(uid, sell({ state, until }));
    expect(entitlement).toMatchObject({ pro: true, proUntil: until, renews, store });
    expect(await grantsOf(uid)).toEqual(proUntil(until));
  });

  test.each([
    ['expired', -2],
    ['unpaid', -2],
    ['refunded', 20],
  ])('%s gives no Pro, whatever the receipt said at the sale', async (state, days) => {
    const sale = sell();
    sale.change({ state, until: inDays(days) });
    const entitlement = await verify(uid, sale);
    expect(entitlement).toMatchObject({ pro: false, renews: false });
    expect(entitlement.proUntil).toBeLessThanOrEqual(entitlement.checkedAt);
    expect(await grantsOf(uid)).toEqual({
      claim: false,
      pro: false,
      proUntil: entitlement.proUntil,
    });
  });

  test.each([
    ['app', { app: 'com.example.other' }],
    ['product', { product: 'coins_100' }],
  ])('a receipt for the wrong %s is refused', (_, terms) =>
    expectRefusal(uid, sell(terms), 'invalid-argument'),
  );

  test('a receipt that the store never issued is refused', () =>
    expectRefusal(uid, { receipt: { store, token: 'A' } }, 'invalid-argument'));

  test('a reused receipt serves its own account again, and no other', async () => {
    const sale = await subscribe();
    await expectRefusal(await newPlayer(), sale, 'already-exists');
    expect(await verify(uid, sale)).toMatchObject({ pro: true });
  });

  test('of two accounts that redeem one receipt at once, one gets Pro', async () => {
    const sale = sell();
    const players = [uid, await newPlayer()];
    await Promise.allSettled(players.map((player) => verify(player, sale)));
    const grants = await Promise.all(players.map(grantsOf));
    expect(grants.filter(({ pro }) => pro)).toEqual([proUntil(inDays(30))]);
  });

  test('subscribing again from another account gives Pro to the one that paid', async () => {
    const sale = await subscribe({ state: 'expired', until: inDays(-9) });
    const payer = await newPlayer();
    const { accountToken } = await verify(payer);
    sale.change({ state: 'active', until: inDays(30), boughtFor: accountToken });
    expect(await verify(payer, sale)).toMatchObject({ pro: true });
    expect(await verify(uid)).toMatchObject({ pro: false, proUntil: null });
    await expectRefusal(uid, sale, 'already-exists');
  });

  test('with no receipt the store is asked again, and a renewal and a refund are seen', async () => {
    const sale = await subscribe();
    sale.change({ until: inDays(60) });
    await verify(uid);
    expect(await grantsOf(uid)).toEqual(proUntil(inDays(60)));
    sale.change({ state: 'refunded' });
    await verify(uid);
    expect(await grantsOf(uid)).toMatchObject({ claim: false, pro: false });
  });

  test.each([500, 503, 429, 401, 'bad key', 'hang-up'])(
    'an outage (%s) gives and takes nothing',
    async (how) => {
      await subscribe({ state: 'cancelled' });
      failWith(how);
      expect(await verify(uid)).toMatchObject({ pro: true });
      expect(await grantsOf(uid)).toEqual(proUntil(inDays(30)));
      await expectRefusal(await newPlayer(), sell(), 'unavailable');
    },
  );

  test('a renewal that falls in an outage is trusted for three days', async () => {
    const sale = await subscribe({ until: inDays(-1) });
    failWith(503);
    await verify(uid);
    await verify(uid);
    expect(await grantsOf(uid)).toEqual(proUntil(inDays(2)));
    failWith(null);
    sale.change({ state: 'expired' });
    expect(await verify(uid)).toMatchObject({ pro: false, proUntil: inDays(-1) });
  });
});

describe('the App Store', () => {
  test('a bad signature is refused', async () => {
    const { receipt } = mocks.apple.sell();
    const token = altered(receipt.token, { expiresDate: inDays(999) });
    await expectRefusal(uid, { receipt: { ...receipt, token } }, 'invalid-argument');
  });

  test('a chain from another root is refused', async () => {
    const other = await mockAppStore();
    other.server.close();
    await expectRefusal(uid, other.sell(), 'invalid-argument');
  });

  test('a Sandbox purchase is looked up in the Sandbox, with a signed request', async () => {
    const sale = mocks.apple.sell({ environment: 'Sandbox' });
    expect(await verify(uid, sale)).toMatchObject({ pro: true });
    const { url, headers } = mocks.apple.server.requests.at(-1);
    expect(url).toMatch(/^\/Sandbox\//);
    expect(headers.authorization).toMatch(/^Bearer ey/);
  });

  test.each(['Xcode', 'LocalTesting'])('the %s environment is refused', (environment) =>
    expectRefusal(uid, mocks.apple.sell({ environment }), 'invalid-argument'),
  );

  test('a store that never answers counts as an outage', async () => {
    mocks.apple.server.failWith = 'silence';
    await expectRefusal(uid, mocks.apple.sell(), 'unavailable');
  });
});

describe('Google Play', () => {
  test('a purchase is acknowledged, and gives Pro even if that fails', async () => {
    const bought = mocks.google.sell({ refusesAcknowledgement: true });
    expect(await verify(uid, bought)).toMatchObject({ pro: true });
    bought.change({ refusesAcknowledgement: false });
    await verify(uid, bought);
    expect(bought.sale.acknowledged).toBe(true);
  });

  test('a pending payment gives nothing until it is made, and is acknowledged then', async () => {
    const bought = mocks.google.sell({ state: 'pending' });
    expect(await verify(uid, bought)).toMatchObject({ pro: false, proUntil: null });
    expect(bought.sale.acknowledged).toBeUndefined();
    bought.change({ state: 'active' });
    expect(await verify(uid)).toMatchObject({ pro: true });
    expect(bought.sale.acknowledged).toBe(true);
  });

  test('a paused subscription gives no Pro', async () => {
    expect(await verify(uid, mocks.google.sell({ state: 'paused' }))).toMatchObject({ pro: false });
  });

  test('a replaced token stops counting', async () => {
    const old = mocks.google.sell({ until: inDays(30) });
    await verify(uid, old);
    await verify(uid, mocks.google.sell({ until: inDays(10), replaces: old.receipt.token }));
    expect(await verify(uid)).toMatchObject({ proUntil: inDays(10) });
  });

  test('a token that Play has forgotten is no outage', async () => {
    const bought = mocks.google.sell({ until: inDays(-1) });
    await verify(uid, bought);
    bought.change({ state: 'forgotten' });
    expect(await verify(uid)).toMatchObject({ pro: false, proUntil: inDays(-1) });
  });
});

test('a free account gets a lasting account token of its own, and nothing is stored', async () => {
  const { accountToken, ...entitlement } = await verify(uid);
  expect(entitlement).toMatchObject({ pro: false, proUntil: null, store: null });
  expect(isUuid(accountToken)).toBe(true);
  expect(await verify(uid)).toMatchObject({ accountToken });
  expect(await verify(await newPlayer())).not.toMatchObject({ accountToken });
  expect(await grantsOf(uid)).toEqual(NOTHING_GRANTED);
});

test('with a subscription in each store the longer one counts, and other claims stay', async () => {
  await getAuth().setCustomUserClaims(uid, { other: 1 });
  await verify(uid, mocks.apple.sell());
  const entitlement = await verify(uid, mocks.google.sell({ state: 'expired', until: inDays(-3) }));
  expect(entitlement).toMatchObject({ proUntil: inDays(30), store: 'apple' });
  expect((await getAuth().getUser(uid)).customClaims).toEqual({ other: 1, pro: true });
});

test('a routine check that races a purchase does not undo it', async () => {
  await Promise.all([verify(uid), verify(uid, mocks.google.sell()), verify(uid)]);
  expect(await grantsOf(uid)).toEqual(proUntil(inDays(30)));
});

test.each([
  ['text', 'paid'],
  ['an unknown store', { store: 'fake', token: 'A' }],
  ['no token', { store: 'apple', token: '' }],
  ['an overlong token', { store: 'google', token: 'A'.repeat(50_001) }],
])('a receipt with %s is refused', (_, receipt) =>
  expectRefusal(uid, { receipt }, 'invalid-argument'),
);
