import type { ProServices } from '../../src/services/billing/proServices';
import { createFakeBilling } from './fakeBilling';
import { useFakeStore } from './fakeStore';

export const devPro: ProServices = {
  get version() {
    return useFakeStore.getState().version;
  },
  createBilling: createFakeBilling,
};
