import * as v from 'valibot';
import { Refusal } from '../../domain/refusal';
import type { MessageKey } from '../../locales/keys';
import type { Verify } from './billing';

const Coded = v.object({ code: v.string() });

/** The store's and the server's error codes that have a message of their own. */
const MESSAGES = new Map<string | undefined, MessageKey>([
  ['user-cancelled', 'pro.failures.cancelled'],
  ['deferred-payment', 'pro.failures.pending'],
  ['pending', 'pro.failures.pending'],
  ['already-owned', 'pro.failures.alreadyOwned'],
  ['network-error', 'pro.failures.storeUnreachable'],
  ['service-error', 'pro.failures.storeUnreachable'],
  ['service-timeout', 'pro.failures.storeUnreachable'],
  ['service-disconnected', 'pro.failures.storeUnreachable'],
  ['init-connection', 'pro.failures.storeUnreachable'],
  ['functions/already-exists', 'pro.failures.otherAccount'],
  ['functions/invalid-argument', 'pro.failures.badReceipt'],
]);

export function refusalOf(error: unknown, otherwise: MessageKey): Refusal {
  if (error instanceof Refusal) return error;
  return new Refusal(MESSAGES.get(v.is(Coded, error) ? error.code : undefined) ?? otherwise);
}

/** Gives the server's failures in the player's terms: above all, whether money has been taken. */
export function withRefusals(verify: Verify): Verify {
  return (receipt) =>
    verify(receipt).catch((error: unknown) => {
      throw refusalOf(error, `pro.failures.${receipt ? 'unconfirmed' : 'serverUnreachable'}`);
    });
}

/** Whether a receipt is still waiting for the server's verdict, and so is worth sending again. */
export function isUnconfirmed(error: unknown): boolean {
  return error instanceof Refusal && error.key === 'pro.failures.unconfirmed';
}
