import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Linking } from 'react-native';
import { useSession } from '../../src/context/session';
import { releasePro } from '../../src/services/billing/proServices';
import {
  nativeStore,
  purchaseOf,
  resetNativeStore,
  STORE,
  storeError,
} from '../support/nativeStore';
import { launch, open, tap } from '../support/phone';
import { PRO, standInCloud } from '../support/phoneCloud';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
jest.mock('../../src/config/publisher', () => ({
  APP_STORE_ID: '123',
  SUPPORT_EMAIL: 'help@example.com',
}));

let standIn;
const launchWithStore = () => launch({ services: { pro: releasePro, account: standIn.account } });

function launchAsVersion(version) {
  const result = { minimum: '1.9.0', latest: '1.10.0' };
  globalThis.fetch = async () => ({ json: async () => ({ result }) });
  return launch({ services: { pro: { version }, functionsUrl: 'functions' } });
}

beforeEach(() => {
  resetNativeStore();
  standIn = standInCloud();
  const { cloud, server } = standIn;
  const answer = cloud.verifyPurchase.getMockImplementation();
  cloud.verifyPurchase.mockImplementation(async (receipt) => {
    if (receipt && server.down) throw storeError('functions/unavailable');
    if (receipt) server.entitlement = { ...PRO, store: receipt.store };
    return answer();
  });
});

test('a signed-out player subscribes from Settings', async () => {
  await launchWithStore();
  await open('Settings');
  await tap('Buy Pro');
  await screen.findByText('¥600 a month');
  await screen.findByText('Free for the first 2 weeks');
  await tap('Start free trial');
  await screen.findByText('Welcome to Pro. Your notebook now syncs.');
  expect(nativeStore.finished).toHaveLength(1);

  const openPage = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await tap(/^Manage in/);
  expect(openPage).toHaveBeenLastCalledWith(expect.stringContaining(`${STORE}.com`));
});

test('a purchase that the server could not confirm is sent again by itself', async () => {
  standIn.server.down = true;
  nativeStore.hadTrial = true;
  await launchWithStore();
  await open('Paywall');
  await tap('Subscribe');
  await screen.findByText(/^Your purchase is safe/);
  expect(nativeStore.finished).toEqual([]);

  standIn.server.down = false;
  await screen.findByText('Pro is active');
  expect(nativeStore.requestPurchase).toHaveBeenCalledTimes(1);
});

test('an unfinished purchase is picked up at launch', async () => {
  nativeStore.owned = [purchaseOf()];
  useSession.setState({ user: { uid: 'player' } });
  await launchWithStore();
  await waitFor(() => expect(nativeStore.finished).toHaveLength(1));
  await open('Settings');
  await screen.findByText('Pro is active');
});

test('restoring with no subscription says so', async () => {
  await launchWithStore();
  await open('Settings');
  await tap('Restore Purchases');
  await screen.findByText('No active subscription was found.');
  expect(screen.getByText('Free plan')).toBeVisible();
});

test('the privacy policy leads to support', async () => {
  await launch();
  await open('Settings');
  await tap(/Privacy Policy/);
  await screen.findByText('If you subscribe');
  await tap(/Contact support/);
  expect(openURL).toHaveBeenLastCalledWith('mailto:help@example.com');
});

test('an optional update can be put off', async () => {
  await launchAsVersion('1.9.0');
  await screen.findByText(/^Hitstop 1.10.0 is out/);
  await tap('Not now');
  expect(screen.queryByText('Update available')).toBeNull();
});

test("a required update leads to this phone's store", async () => {
  await launchAsVersion('1.8.0');
  await screen.findByText('Update required');
  expect(screen.getByRole('button', { name: /Export backup/ })).toBeVisible();
  await tap('Update now');
  expect(openURL).toHaveBeenLastCalledWith(
    {
      apple: 'https://apps.apple.com/app/id123',
      google: 'https://play.google.com/store/apps/details?id=app.hitstop.notebook',
    }[STORE],
  );
});
