import type { ProServices } from '../../src/services/billing/proServices';
import { createFakeBilling } from './fakeBilling';
import { useFakeStore } from './fakeStore';

// Read at launch, so that the chosen version is known by the time of the update check.
void useFakeStore.persist.rehydrate();

export const devPro: ProServices = {
  get version() {
    return useFakeStore.getState().version;
  },
  createBilling: createFakeBilling,
};
