import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { answerTo, tokensFor } from '../../../dev/emulators/consent';
import { askGoogle } from './google';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone' },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (_, text) =>
    jest.requireActual('node:crypto').createHash('sha256').update(text).digest('base64'),
}));

const client = {
  clientId: 'phone',
  authorizationEndpoint: 'https://example.com/consent',
  tokenEndpoint: 'https://example.com/token',
};
const queryOf = (url) => new URLSearchParams(url.split('?')[1]);

function consent(answer) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: answerTo(new URLSearchParams({ ...Object.fromEntries(queryOf(url)), ...answer })),
  }));
}

function exchange(answer) {
  globalThis.fetch = jest.fn(async (_, { body }) => {
    const reply = answer(new URLSearchParams(body));
    return {
      headers: new Headers({ 'content-type': 'application/json' }),
      json: async () => reply,
    };
  });
}

it('exchanges a PKCE code for the ID token', async () => {
  consent({ email: 'pro@example.com' });
  exchange(tokensFor);
  expect(JSON.parse(await askGoogle(client))).toMatchObject({ email: 'pro@example.com' });

  const asked = queryOf(openAuthSessionAsync.mock.lastCall[0]);
  const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get('code_verifier');
  expect(asked.get('redirect_uri')).toBe('app.hitstop.notebook:/oauthredirect');
  expect(asked.get('code_challenge')).toBe(
    createHash('sha256').update(verifier).digest('base64url'),
  );
});

it('returns nothing when the player refuses or closes the page', async () => {
  consent({});
  expect(await askGoogle(client)).toBeNull();
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await askGoogle(client)).toBeNull();
});

it('fails on an answer to another request, and on a refused exchange', async () => {
  consent({ email: 'pro@example.com', state: 'another' });
  await expect(askGoogle(client)).rejects.toMatchObject({ code: 'state_mismatch' });
  consent({ email: 'pro@example.com' });
  exchange(() => ({ error: 'invalid_grant' }));
  await expect(askGoogle(client)).rejects.toMatchObject({ code: 'invalid_grant' });
});
