/** A phone app may always make a sound. */
export const soundAllowed = (): boolean => true;
