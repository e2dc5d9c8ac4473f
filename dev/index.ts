import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { openDeviceDatabase } from '../src/platform/database';
import { finishSignInPopup } from '../src/platform/signInPopup';
import type { AppServices } from '../src/services/appServices';
import { devPro } from './billing/devPro';
import { DevTools } from './DevTools';
import { devAccount } from './emulators/devAccount';
import { copyingMediaStore } from './mediaStore';

const services: AppServices = {
  ...devAccount(),
  openDatabase: openDeviceDatabase,
  pro: devPro,
  mediaStore: copyingMediaStore,
};

if (!finishSignInPopup()) {
  registerRootComponent(() => createElement(App, { services }, createElement(DevTools)));
}
