import type { Entitlement } from '../../src/domain/entitlement';
import { Refusal } from '../../src/domain/refusal';
import type { Billing, Offer, Verify } from '../../src/services/billing/billing';
import { useFakeStore } from './fakeStore';

const OFFER: Offer = {
  price: '$3.99',
  period: { unit: 'month', count: 1 },
  trial: { unit: 'day', count: 7 },
};

function slowReply(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useFakeStore.subscribe(reply);
    function reply(): void {
      unsubscribe();
      resolve();
    }
    setTimeout(reply, useFakeStore.getState().slowMs);
  });
}

async function reachStore(): Promise<void> {
  const { mode } = useFakeStore.getState();
  if (mode === 'offline') throw new Refusal('pro.failures.storeUnreachable');
  if (mode === 'slow') await slowReply();
}

/** Takes no money. Its receipts pass only with the dev server's stand-in store. */
export function createFakeBilling(verify: Verify): Billing {
  const redeem = (): Promise<Entitlement> =>
    verify({ store: 'google', token: useFakeStore.getState().storeAccount });
  return {
    getOffer: () => reachStore().then(() => OFFER),
    async purchase() {
      await reachStore();
      const { mode } = useFakeStore.getState();
      if (mode === 'refusal') throw new Refusal('pro.failures.refused');
      if (mode === 'cancelled' || mode === 'pending') throw new Refusal(`pro.failures.${mode}`);
      return redeem();
    },
    restore: () => reachStore().then(redeem),
    entitlement: () => verify(),
  };
}
