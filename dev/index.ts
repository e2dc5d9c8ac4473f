import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { startDatabase } from '../src/platform/database';
import { finishSignInPopup } from '../src/platform/signInPopup';
import type { AppServices } from '../src/services/appServices';
import { devPro } from './billing/devPro';
import { DevTools } from './DevTools';
import { devAccount } from './emulators/devAccount';
import { copyingMediaStore } from './mediaStore';

if (!finishSignInPopup()) {
  const services: AppServices = {
    ...devAccount(),
    openDatabase: startDatabase(),
    pro: devPro,
    mediaStore: copyingMediaStore,
  };
  registerRootComponent(() => createElement(App, { services }, createElement(DevTools)));
}
