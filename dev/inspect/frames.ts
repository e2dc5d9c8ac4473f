export function inspectFrames(_argument: string): never {
  throw new Error('Not built yet');
}
