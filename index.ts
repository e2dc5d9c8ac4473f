import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { openDeviceDatabase } from './src/platform/database';
import type { AppServices } from './src/services/appServices';

const services: AppServices = { openDatabase: openDeviceDatabase, serviceWorkerUrl: '/sw.js' };

registerRootComponent(() => createElement(App, { services }));
