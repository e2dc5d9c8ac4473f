/** A browser refuses sound and vibration until the page has been touched. */
export const soundAllowed = (): boolean => navigator.userActivation?.hasBeenActive ?? true;
