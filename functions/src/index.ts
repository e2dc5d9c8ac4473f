import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { initializeApp } from 'firebase-admin/app';
import { defineInt, defineJsonSecret, defineSecret, defineString } from 'firebase-functions/params';
import { createCallables } from './callables';
import { APP_ID } from './contract';
import { appleStore } from './stores/apple';
import { googleStore } from './stores/google';
import type { Store } from './stores/store';

const minimumVersion = defineString('MINIMUM_VERSION', { default: '1.0.0' });
const latestVersion = defineString('LATEST_VERSION', { default: '1.0.0' });
const appleAppId = defineInt('APPLE_APP_ID');
const appleKeyId = defineString('APPLE_KEY_ID');
const appleIssuerId = defineString('APPLE_ISSUER_ID');
const appleKey = defineSecret('APPLE_KEY');
const appleRoot = defineSecret('APPLE_ROOT_CERTIFICATE');
const playKey = defineJsonSecret<{ client_email: string; private_key: string }>('PLAY_KEY');

function apple(): Store {
  return appleStore({
    rootCertificate: Buffer.from(appleRoot.value()),
    appAppleId: appleAppId.value(),
    onlineChecks: true,
    api: (environment) =>
      new AppStoreServerAPIClient(
        appleKey.value(),
        appleKeyId.value(),
        appleIssuerId.value(),
        APP_ID,
        environment,
      ),
  });
}

function google(): Store {
  const { client_email: email, private_key: key } = playKey.value();
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  return googleStore(
    androidpublisher({ version: 'v3', auth: new auth.JWT({ email, key, scopes }) }),
  );
}

initializeApp();

export const { verifyPurchase, deleteAccount, appVersions } = createCallables({
  stores: { apple, google },
  secrets: [appleKey, appleRoot, playKey],
  versions: () => ({ minimum: minimumVersion.value(), latest: latestVersion.value() }),
});
