import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { idTokenFor, PROJECT_ID } from '../../dev/emulators/project';
import { PUBLISHED_VERSIONS } from '../../dev/server/versions';
import { subscriptionDoc } from '../../functions/src/subscriptions';
import { findUpdate } from '../../src/services/updates';
import { grantsOf, inDays, newPlayer, NOTHING_GRANTED } from './players';

const GATEWAY = `http://${process.env.EMULATOR_GATEWAY}`;
const FUNCTIONS = `${GATEWAY}/${PROJECT_ID}/us-central1`;
const DOCUMENTS = `${GATEWAY}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

async function send(method, url, body, { idToken } = {}) {
  const headers = { 'content-type': 'application/json' };
  if (idToken) headers.authorization = `Bearer ${idToken}`;
  return (await fetch(url, { method, headers, body: JSON.stringify(body) })).json();
}

const call = (name, data, player) => send('POST', `${FUNCTIONS}/${name}`, { data }, player);

const signIn = (kind) =>
  send('POST', `${GATEWAY}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=test`, {
    requestUri: GATEWAY,
    postBody: `providerId=google.com&id_token=${idTokenFor(`${kind}-${randomUUID()}@example.com`)}`,
  });

test('anyone can ask for the published versions', async () => {
  const update = await findUpdate(FUNCTIONS, '0.9.0');
  expect(update).toEqual({ version: PUBLISHED_VERSIONS.latest, required: true });
});

test.each(['verifyPurchase', 'deleteAccount'])('%s needs a signed-in caller', async (name) => {
  expect(await call(name, {})).toMatchObject({ error: { status: 'UNAUTHENTICATED' } });
});

test('asking for Pro does not grant it', async () => {
  const player = await signIn('free');
  const answer = await call('verifyPurchase', { pro: true, proUntil: inDays(30) }, player);
  expect(answer.result).toMatchObject({ pro: false, proUntil: null });
  expect(await grantsOf(player.localId)).toEqual(NOTHING_GRANTED);
});

test('even a Pro player cannot write their own expiry, or reach their subscription', async () => {
  const player = await signIn('pro');
  expect((await call('verifyPurchase', {}, player)).result).toMatchObject({ pro: true });
  const user = `${DOCUMENTS}/users/${player.localId}`;
  const subscription = `${DOCUMENTS}/${subscriptionDoc('google', player.email).path}`;
  const later = { integerValue: inDays(999) };
  const denied = { error: { status: 'PERMISSION_DENIED' } };

  expect((await send('GET', user, undefined, player)).fields.pro).toEqual({ booleanValue: true });
  expect(await send('PATCH', user, { fields: { proUntil: later } }, player)).toMatchObject(denied);
  expect(await send('GET', subscription, undefined, player)).toMatchObject(denied);
  expect(await send('PATCH', subscription, { fields: { expiresAt: later } }, player)).toMatchObject(
    denied,
  );
});

test('deleteAccount deletes its caller, whoever the request names', async () => {
  const [player, other] = [await signIn('lapsed'), await newPlayer()];
  expect(await call('deleteAccount', { uid: other }, player)).toEqual({ result: null });
  const { users } = await getAuth().getUsers([{ uid: player.localId }, { uid: other }]);
  expect(users.map(({ uid }) => uid)).toEqual([other]);
  expect(await call('deleteAccount', null, player)).toEqual({ result: null });
});
