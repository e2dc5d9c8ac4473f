import { useSession } from '../../src/context/session';
import { askGoogle } from '../../src/services/account/google';

jest.mock('../../src/services/account/google', () => ({ askGoogle: jest.fn() }));

export const FREE = { pro: false, proUntil: null, renews: false, store: null, accountToken: 'a' };
export const PRO = { ...FREE, pro: true, proUntil: Date.now() + 1e9, renews: true, store: 'apple' };
export const LAPSED = { ...PRO, pro: false, proUntil: Date.now() - 1e9, renews: false };

/**
 * A stand-in for Google and Firebase, for `launch({ services: { account } })`. It shows how screens
 * take answers; the emulator tests show that the calls are right. Change `server` to change them.
 */
export function standInCloud(entitlement = FREE) {
  useSession.setState(useSession.getInitialState());
  const server = { entitlement, email: 'player@example.com', uploads: [] };
  askGoogle.mockReset().mockImplementation(async () => server.email);
  const remote = {
    readHead: jest.fn(async () => ({})),
    readPage: async () => [],
    commit: jest.fn(async (entries) => server.uploads.push(...entries) >= 0),
  };
  const cloud = {
    watchUser: jest.fn(),
    signIn: jest.fn(async (email) => ({ uid: email, email, name: null })),
    signOut: async () => cloud.watchUser.mock.lastCall[0](null),
    verifyPurchase: jest.fn(async () => ({
      entitlement: { ...server.entitlement, checkedAt: Date.now() },
      clockOffset: 0,
    })),
    deleteAccount: jest.fn(async () => undefined),
    remote: () => remote,
  };
  const account = { loadCloud: jest.fn(async () => cloud), google: {} };
  return { account, cloud, remote, server, askGoogle };
}
