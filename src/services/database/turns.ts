/**
 * Orders work on the one connection. Writes run alone, in the order asked. Reads run together
 * between writes, so none sees a transaction that may still roll back.
 */
export class Turns {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly reads = new Set<Promise<unknown>>();

  read<T>(work: () => Promise<T>): Promise<T> {
    const result: Promise<T> = this.lastWrite.then(work).finally(() => this.reads.delete(result));
    this.reads.add(result);
    return result;
  }

  write<T>(work: () => Promise<T>): Promise<T> {
    const result = Promise.allSettled([this.lastWrite, ...this.reads]).then(work);
    this.lastWrite = result.catch(() => undefined);
    return result;
  }
}
