import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { openDeviceDatabase } from './src/platform/database';
import { finishSignInPopup } from './src/platform/signInPopup';
import { releaseAccount } from './src/services/account/releaseAccount';
import type { AppServices } from './src/services/appServices';
import { releasePro } from './src/services/billing/proServices';

const services: AppServices = {
  ...releaseAccount(),
  openDatabase: openDeviceDatabase,
  pro: releasePro,
  serviceWorkerUrl: '/sw.js',
};

if (!finishSignInPopup()) registerRootComponent(() => createElement(App, { services }));
