import { emulatedClients, uniqueEmail } from '../../dev/emulators/player';
import { idTokenFor } from '../../dev/emulators/project';
import { setSubscription } from '../../dev/server/standInStore';
import { firebaseCloud } from '../../src/services/account/firebaseCloud';
import { eraseRecords } from '../../src/services/sync/eraseRecords';
import { mergeInto, noteAccountDeleted } from '../../src/services/sync/owner';
import { cut, DAY, deviceOf, inCloud, proAccount, syncInTurn, twoDevices } from './devices';

/** A device that signs in to the Auth emulator and asks the real functions about Pro. */
async function signedIn(email, skew = 0) {
  const now = () => Date.now() + skew;
  const clients = emulatedClients();
  const cloud = firebaseCloud(clients, now);
  const user = await cloud.signIn(idTokenFor(email));
  let pro;
  const account = { user, remote: cloud.remote(user.uid), hasPro: async () => pro, recheckPro };
  const device = await deviceOf(account, { now });
  async function recheckPro() {
    const answer = await cloud.verifyPurchase();
    device.store.clockOffset = answer.clockOffset;
    return (pro = answer.entitlement.pro);
  }
  await recheckPro();
  return { ...device, account, cloud, auth: clients.auth };
}

it('uploads nothing for a free player', async () => {
  const free = await signedIn(uniqueEmail('free'));
  await free.add('games', { name: 'Tekken 8' });
  expect(await free.sync({ remote: { commit: cut } })).toBe('downloadOnly');
});

it('still downloads after a lapse, and uploads the backlog on renewal', async () => {
  const email = uniqueEmail('pro');
  const a = await signedIn(email);
  await a.add('games', { name: 'Before' });
  await syncInTurn(a);
  await setSubscription(email, Date.now() - DAY);
  const b = await signedIn(email);
  await a.add('games', { name: 'During' });
  expect(await a.sync()).toBe('paused');
  await syncInTurn(b);
  expect(await b.names('games')).toEqual(['Before']);

  // Until the refusal makes it ask, this device's token says that it has no Pro.
  await setSubscription(email, Date.now() + DAY);
  expect(await a.sync({ hasPro: async () => true })).toBe('synced');
  await syncInTurn(b);
  expect(await b.names('games')).toEqual(['Before', 'During']);
});

it.each([DAY, -DAY])('stamps by the server’s time on a clock that is %d ms off', async (skew) => {
  const device = await signedIn(uniqueEmail('pro'), skew);
  const { updatedAt } = await device.add('games', { name: 'Tekken 8' });
  expect(Math.abs(updatedAt - Date.now())).toBeLessThan(DAY / 24);
});

it('lets later edits beat a stamp from a clock that was a day ahead', async () => {
  const { a, b, tech } = await twoDevices();
  a.store.clockOffset = DAY;
  await a.edit('techs', tech, { name: 'From tomorrow' });
  await syncInTurn(a);
  a.store.clockOffset = 0;
  await a.edit('techs', tech, { name: 'Clock mended' });
  await syncInTurn(a, b);
  expect(await b.names('techs')).toEqual(['Clock mended']);
  await b.edit('techs', tech, { name: 'Last word' });
  await syncInTurn(b, a);
  expect(await a.names('techs')).toEqual(['Last word']);
});

it('signs a second device out after a deletion, before it can upload again', async () => {
  const email = uniqueEmail('pro');
  const [a, b] = [await signedIn(email), await signedIn(email)];
  await a.add('games', { name: 'Before' });
  await syncInTurn(a, b);
  await a.store.write(noteAccountDeleted);
  await a.cloud.deleteAccount();
  await a.cloud.deleteAccount();
  const late = await b.add('games', { name: 'After' });
  await expect(b.sync()).rejects.toThrow();
  expect(b.auth.currentUser).toBeNull();
  expect(await inCloud(a.account.user, 'games', late.id)).toBeUndefined();
  expect(await b.names('games')).toEqual(['Before', 'After']);

  const anew = await signedIn(email);
  expect(await a.sync(anew.account)).toBe('otherAccount');
  await a.store.write((tx) => mergeInto(tx, anew.account.user));
  await a.sync(anew.account);
  await syncInTurn(anew);
  expect(await anew.names('games')).toEqual(['Before']);
});

describe('a second account on the same device', () => {
  async function switching() {
    const { a, account: first } = await twoDevices();
    const second = await proAccount();
    const theirs = await deviceOf(second);
    await theirs.add('games', { name: 'Guilty Gear' });
    await syncInTurn(theirs);
    return { a, first, second, theirs };
  }

  it('moves no record before the player chooses, and none if they cancel', async () => {
    const { a, second } = await switching();
    const remote = { readHead: cut, readPage: cut, commit: cut };
    expect(await a.sync({ ...second, remote })).toBe('otherAccount');
    expect(await a.sync({ remote: { readPage: cut, commit: cut } })).toBe('synced');
  });

  it('merges both ways', async () => {
    const { a, second, theirs } = await switching();
    await a.store.write((tx) => mergeInto(tx, second.user));
    await a.sync(second);
    await syncInTurn(theirs);
    expect(await theirs.names('games')).toEqual(['Tekken 8', 'Guilty Gear']);
    expect(await a.contents()).toEqual(await theirs.contents());
  });

  it('erases the device, and leaves the first account’s cloud copy whole', async () => {
    const { a, first, second } = await switching();
    await a.store.write(eraseRecords);
    await a.sync(second);
    expect([await a.names('games'), await a.names('techs')]).toEqual([['Guilty Gear'], []]);
    const fresh = await deviceOf(first);
    await syncInTurn(fresh);
    expect(await fresh.names('techs')).toEqual(['Electric']);
  });
});

it('uploads everything again when a failed deletion has emptied the cloud', async () => {
  const { a, tech } = await twoDevices();
  const emptied = await proAccount();
  await a.sync({ remote: emptied.remote });
  expect(await inCloud(emptied.user, 'techs', tech.id)).toMatchObject({ name: 'Electric' });
});
