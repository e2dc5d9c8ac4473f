import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import './videoDoubles';

configure({ asyncUtilTimeout: 30_000 });

// The whole app runs on the real clock, so queries, lists, toasts and the video move on between a
// test's steps, as on a phone. React is told to expect `act` only inside the steps themselves.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

// Cached queries must not keep the test process alive until they expire.
const unref = (start) => (callback, delay) => {
  const timer = start(callback, delay);
  if (delay > 0) timer.unref?.();
  return timer;
};
jest.requireActual('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: unref((...timer) => setTimeout(...timer)),
  setInterval: unref((...timer) => setInterval(...timer)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
