import type { Store } from './database/store';
import type { Transaction } from './database/transaction';

export interface DraftState<Values> {
  /** Only the fields that the player has touched. */
  typed: Partial<Values>;
  restored: boolean;
}

/** Unsaved text, mirrored to SQLite so that it outlives the screen, a reload and a killed app. */
export class Draft<Values extends object> {
  private current: DraftState<Values> = { typed: {}, restored: false };
  private readonly listeners = new Set<() => void>();
  private readonly key: string;
  private mirrorQueued = false;

  constructor(
    private readonly store: Store,
    name: string,
  ) {
    this.key = `draft:${name}`;
  }

  state = (): DraftState<Values> => this.current;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Brings back what was left unsaved, under anything typed since. */
  load = async (): Promise<void> => {
    const kept = await this.store.local<Partial<Values>>(this.key);
    if (kept) this.set({ ...kept, ...this.current.typed }, true);
  };

  change = (changes: Partial<Values>): void => {
    this.set({ ...this.current.typed, ...changes }, this.current.restored);
    this.mirror();
  };

  discard = (): void => {
    this.set({}, false);
    this.mirror();
  };

  /** Saves the draft and removes it in one transaction. What is typed meanwhile stays a draft. */
  commit = async <Result>(
    save: (tx: Transaction, typed: Partial<Values>) => Promise<Result>,
  ): Promise<Result> => {
    const { typed } = this.current;
    const result = await this.store.write(async (tx) => {
      await tx.setLocal(this.key, null);
      return save(tx, typed);
    });
    const typedMeanwhile = this.current.typed !== typed;
    const newer = Object.entries(this.current.typed).filter(
      ([name, value]) => value !== typed[name as keyof Values],
    );
    this.set(Object.fromEntries(newer) as Partial<Values>, false);
    if (typedMeanwhile) this.mirror();
    return result;
  };

  private set(typed: Partial<Values>, restored: boolean): void {
    this.current = { typed, restored };
    this.listeners.forEach((listener) => listener());
  }

  /** Keystrokes that arrive while a write waits its turn share that write. */
  private mirror(): void {
    if (this.mirrorQueued) return;
    this.mirrorQueued = true;
    this.store
      .write((tx) => {
        this.mirrorQueued = false;
        const { typed } = this.current;
        return tx.setLocal(this.key, Object.keys(typed).length > 0 ? typed : null);
      })
      // The text is still on screen, and saving it will report the same failure.
      .catch(() => (this.mirrorQueued = false));
  }
}
