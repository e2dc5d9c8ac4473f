import type { ComponentType } from 'react';
import { lazyPart } from '../components/lazyPart';

type Parts = typeof import('./afterHome');

export const loadAfterHome = (): Promise<Parts> => import('./afterHome');

/** A screen or sheet that Home can start without. */
export function later<Name extends keyof Parts>(name: Name): Parts[Name] {
  return lazyPart(
    async () => (await loadAfterHome())[name] as ComponentType<object>,
  ) as Parts[Name];
}
