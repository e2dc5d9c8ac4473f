import type { MessageKey } from '../locales/keys';

/** A sentence for the player, not yet translated. */
export interface Message {
  key: MessageKey;
  values?: Record<string, string | number>;
}

/** The app declines to do something, for a reason the player can act on. */
export class Refusal extends Error implements Message {
  constructor(
    readonly key: MessageKey,
    readonly values?: Message['values'],
  ) {
    super(key);
  }
}

/** Input that breaks a rule, with a message for each field at fault. */
export class InvalidFields extends Error {
  constructor(readonly fields: Record<string, Message>) {
    super(`Invalid ${Object.keys(fields).join(', ')}`);
  }
}
