import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { isUnsettled, markUnsettled } from '../../src/services/database/settle/unsettled';
import { launchWithGame, open, tap } from '../support/phone';
import { FREE, LAPSED, PRO, standInCloud } from '../support/phoneCloud';

const connect = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

async function openSettings(entitlement) {
  const standIn = standInCloud(entitlement);
  const app = await launchWithGame({ services: { account: standIn.account } });
  await open('Settings');
  return { ...standIn, ...app };
}

async function signedIn(entitlement, status) {
  const app = await openSettings(entitlement);
  await tap('Sign in with Google');
  await screen.findByText(status);
  return app;
}

it('stays local when sign-in is cancelled or fails', async () => {
  const { account, cloud, askGoogle } = await openSettings(FREE);
  askGoogle.mockResolvedValueOnce(null);
  await tap('Sign in with Google');
  await screen.findByText(/^Sign-in cancelled/);
  expect(account.loadCloud).not.toHaveBeenCalled();
  cloud.signIn.mockRejectedValueOnce(new Error('auth/invalid-credential'));
  await tap('Sign in with Google');
  await screen.findByText(/^Sign-in did not go through/);
});

it('syncs on sign-in, waits while offline, and catches up on reconnect', async () => {
  const { server, add, gameId } = await signedIn(PRO, 'Up to date');
  await connect(false);
  await screen.findByText('You are offline. Changes are saved on this device.');
  await add('techs', { gameId, name: 'Electric' });
  await screen.findByText('1 change');
  expect(screen.getByRole('button', { name: 'Offline' })).toBeDisabled();
  await connect(true);
  await screen.findByText('Up to date');
  expect(server.uploads.map(({ type }) => type)).toEqual(['games', 'characters', 'techs']);
});

it('pauses for a lapsed player, and resumes once Pro is renewed elsewhere', async () => {
  const { server } = await signedIn(LAPSED, 'Downloads only');
  expect(screen.getByText('Sync paused')).toBeOnTheScreen();
  expect(server.uploads).toEqual([]);
  server.entitlement = PRO;
  await tap('Sync now');
  await screen.findByText('Up to date');
  expect(screen.queryByText('Sync paused')).toBeNull();
});

it('tells one refused record from a cloud that refuses everything', async () => {
  const { remote, add, gameId } = await signedIn(PRO, 'Up to date');
  await add('techs', { gameId, name: 'Electric' });
  remote.commit.mockImplementation(async (entries) => entries.length === 0);
  await tap('Sync now');
  await screen.findByText('Tech: Electric');
  expect(screen.queryByText('Sync paused')).toBeNull();
  remote.commit.mockImplementation(async () => false);
  await tap('Try again');
  await screen.findByText('Sync paused');
});

it('asks before a different account receives the notebook', async () => {
  const { server } = await signedIn(PRO, 'Up to date');
  await tap('Sign out');
  Object.assign(server, { email: 'other@example.com', uploads: [] });
  await tap('Sign in with Google');
  await screen.findByText('A different account');
  expect(server.uploads).toEqual([]);
  await tap('Merge into this account');
  await waitFor(() => expect(server.uploads).toHaveLength(2));
});

it('erases the device only once the account is deleted', async () => {
  const { cloud, store } = await signedIn(PRO, 'Up to date');
  cloud.deleteAccount.mockRejectedValueOnce(new Error('functions/internal'));
  await tap('Delete account');
  await tap('Also erase this device', 'checkbox');
  await tap('Delete account');
  await screen.findByText(/^The deletion did not finish/);
  expect(await store.count('games')).toBe(1);
  await tap('Delete account');
  await screen.findByText('Account deleted and this device erased.');
  expect(await store.entries('1')).toEqual([]);
});

it('settles a download that deleting the account cuts short', async () => {
  const { store } = await signedIn(PRO, 'Up to date');
  await store.write(async (tx) => markUnsettled(tx, await tx.list('games')));
  await tap('Delete account');
  await tap('Delete account');
  await screen.findByText(/^Account deleted/);
  expect(await store.write(isUnsettled)).toBe(false);
});

it('merges two games of one name', async () => {
  const { add, store } = await launchWithGame();
  await add('games', { name: 'TEKKEN 8' });
  await open('Games');
  await tap('Merge Tekken 8');
  await tap('Merge');
  await screen.findByText('Merged into one Tekken 8');
  expect(await store.count('games')).toBe(1);
});
