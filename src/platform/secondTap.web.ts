/** A browser counts clicks itself, at the pace that the player has set for their system. */
export const isSecondTap = (event: { detail?: number }): boolean => event.detail === 2;
