import type { SqlDriver } from '../../platform/sqlDriver';
import { atomically } from './atomically';
import { migrate } from './migrations';
import { Reader } from './reader';
import { Transaction, type Stamps, type Topic } from './transaction';
import { Turns } from './turns';

type Listener = (changed: ReadonlySet<Topic>) => void;

// Each file access is costly in a browser, hence large pages and room for 64 MB of them.
// Secure delete keeps erased text from lingering in the file's free space.
const SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
  PRAGMA secure_delete = ON;`;

/** The workspace on this device. Read it directly; change it inside `write`. */
export class Store extends Reader {
  /** Milliseconds to add to this device's clock to get the server's. */
  clockOffset = 0;
  private lastTick = 0;
  private readonly listeners = new Set<Listener>();

  private constructor(
    private readonly driver: SqlDriver,
    private readonly device: Stamps,
    private readonly turns: Turns,
  ) {
    super((sql, params) => turns.read(() => driver.query(sql, params)));
  }

  static async open(driver: SqlDriver, device: Stamps): Promise<Store> {
    await driver.exec(SETTINGS);
    await migrate(driver);
    return new Store(driver, device, new Turns());
  }

  /**
   * Queues work as one transaction, then announces what it changed.
   * Inside it, read through `tx`: a read on the store would wait for this very write.
   */
  async write<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const tx = new Transaction(this.driver, { newId: this.device.newId, now: () => this.stamp() });
    const result = await this.turns.write(() => atomically(this.driver, () => work(tx)));
    if (tx.changed.size > 0) this.listeners.forEach((listener) => listener(tx.changed));
    return result;
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Writes within one millisecond still get rising stamps, so lists keep their order. */
  private stamp(): number {
    const now = this.device.now() + this.clockOffset;
    const sameBurst = now <= this.lastTick && this.lastTick - now < 1000;
    this.lastTick = sameBurst ? this.lastTick + 1 : now;
    return this.lastTick;
  }
}
