import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppServices } from '../../src/services/appServices';
import { PROJECT_ID } from './project';

/** A browser test names its gateway at run time. `npm run dev` has one beside the bundler. */
function findGateway(): string | undefined {
  const { hitstopGateway } = globalThis as { hitstopGateway?: string };
  const port = process.env.EXPO_PUBLIC_GATEWAY_PORT;
  if (hitstopGateway || !port) return hitstopGateway;
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `${host}:${port}`;
}

/** Accounts on the emulators, with a stand-in for Google's consent page. */
export function devAccount(): Pick<AppServices, 'account' | 'functionsUrl'> {
  const gateway = findGateway();
  if (!gateway) return {};
  return {
    functionsUrl: `http://${gateway}/${PROJECT_ID}/us-central1`,
    account: {
      loadCloud: async () => (await import('./emulatedCloud')).emulatedCloud(gateway),
      google: {
        clientId: PROJECT_ID,
        authorizationEndpoint: `http://${gateway}/consent`,
        tokenEndpoint: `http://${gateway}/token`,
      },
    },
  };
}
