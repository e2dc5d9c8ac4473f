/** Phones move focus back from a dialog themselves. */
export function useReturnFocus(): void {}

export const catchFocus: (element: unknown) => void = () => {};
