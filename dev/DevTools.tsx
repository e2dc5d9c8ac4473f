import { useEffect } from 'react';
import { useStore } from '../src/context/workspace';

/** Puts the open store on `globalThis.hitstop`, for the console and for seeding browser tests. */
export function DevTools(): null {
  const store = useStore();
  useEffect(() => {
    Object.assign(globalThis, { hitstop: { store } });
  }, [store]);
  return null;
}
