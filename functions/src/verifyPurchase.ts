import { setTimeout as delay } from 'node:timers/promises';
import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import * as v from 'valibot';
import { STORE_NAMES, type Entitlement, type Receipt } from './contract';
import { grant, type Presented } from './grant';
import { InvalidReceipt, type Standing, type Stores } from './stores/store';
import { subscriptionsOf, type Subscription } from './subscriptions';

const STORE_TIMEOUT_MS = 10_000;

/** Apple's signed transactions, the longer kind, take about 6,000 characters. */
const MAX_TOKEN_LENGTH = 50_000;

const Request = v.nullish(
  v.object({
    receipt: v.nullish(
      v.object({
        store: v.picklist(STORE_NAMES),
        token: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TOKEN_LENGTH)),
      }),
    ),
  }),
);

function inTime<T>(answer: Promise<T>): Promise<T> {
  const tooLate = delay(STORE_TIMEOUT_MS, undefined, { ref: false }).then(() => {
    throw new Error('The store did not answer in time');
  });
  return Promise.race([answer, tooLate]);
}

/** Play refunds what nobody acknowledges. The app does it too, but may not be opened in time. */
async function acknowledge(standing: Standing): Promise<void> {
  try {
    if (standing.acknowledge) await inTime(standing.acknowledge());
  } catch (error) {
    warn('A purchase was not acknowledged', { reason: String(error) });
  }
}

async function examine(stores: Stores, { store: name, token }: Receipt): Promise<Presented> {
  try {
    const store = stores[name]();
    const reference = await inTime(store.identify(token));
    return { ...(await inTime(store.lookUp(reference))), store: name, reference };
  } catch (error) {
    warn('A receipt was not confirmed', { store: name, reason: String(error) });
    throw error instanceof InvalidReceipt
      ? new HttpsError('invalid-argument', 'This is not a receipt for Hitstop Pro.')
      : new HttpsError('unavailable', 'The store could not be reached.');
  }
}

/** Only a store's own word shortens Pro: after any failure the known expiry stands. */
async function askAgain(
  stores: Stores,
  { store, reference }: Subscription,
): Promise<Partial<Subscription>> {
  try {
    const standing = await inTime(stores[store]().lookUp(reference));
    await acknowledge(standing);
    return { expiresAt: standing.expiresAt, renews: standing.renews, unconfirmed: false };
  } catch (error) {
    if (error instanceof InvalidReceipt) return { renews: false, unconfirmed: false };
    warn('A subscription was not confirmed', { store, reason: String(error) });
    return { unconfirmed: true };
  }
}

async function refresh(stores: Stores, uid: string): Promise<Entitlement> {
  const { docs } = await subscriptionsOf(uid).get();
  const findings = await Promise.all(
    docs.map(async (doc) => [doc.id, await askAgain(stores, doc.data())] as const),
  );
  return grant(uid, new Map(findings));
}

async function redeem(stores: Stores, uid: string, receipt: Receipt): Promise<Entitlement> {
  const presented = await examine(stores, receipt);
  const entitlement = await grant(uid, new Map(), presented);
  await acknowledge(presented);
  return entitlement;
}

/** Redeems a receipt or, given none, asks the stores again about the account's subscriptions. */
export async function verifyPurchase(
  stores: Stores,
  uid: string,
  data: unknown,
): Promise<Entitlement> {
  const request = v.safeParse(Request, data);
  if (!request.success) throw new HttpsError('invalid-argument', 'The receipt is malformed.');
  const receipt = request.output?.receipt;
  return receipt ? redeem(stores, uid, receipt) : refresh(stores, uid);
}
