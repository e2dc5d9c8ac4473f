import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { startDatabase } from './src/platform/database';
import { finishSignInPopup } from './src/platform/signInPopup';
import { releaseAccount } from './src/services/account/releaseAccount';
import type { AppServices } from './src/services/appServices';
import { releasePro } from './src/services/billing/proServices';

if (!finishSignInPopup()) {
  const services: AppServices = {
    ...releaseAccount(),
    openDatabase: startDatabase(),
    pro: releasePro,
    serviceWorkerUrl: '/sw.js',
  };
  registerRootComponent(() => createElement(App, { services }));
}
