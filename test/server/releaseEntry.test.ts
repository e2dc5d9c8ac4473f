import app from '../../app.json';
import { APP_ID } from '../../functions/src/contract';
import * as deployed from '../../functions/src/index';
import { certificateChain } from './certificates';

jest.mock('firebase-functions/logger');

test('the server has exactly three functions', () => {
  expect(Object.keys(deployed).sort()).toEqual(['appVersions', 'deleteAccount', 'verifyPurchase']);
});

test('receipts are checked against the id that the apps are built with', () => {
  expect([app.expo.ios.bundleIdentifier, app.expo.android.package]).toEqual([APP_ID, APP_ID]);
});

test("the deployed function refuses the stand-in store's kind of receipt", async () => {
  process.env.APPLE_ROOT_CERTIFICATE = certificateChain().rootCertificate.toString();
  const request = { auth: { uid: 'player' }, data: { receipt: { store: 'apple', token: 'A' } } };
  await expect(deployed.verifyPurchase.run(request)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
