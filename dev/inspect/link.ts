export function inspectLink(_argument: string): never {
  throw new Error('Not built yet');
}
