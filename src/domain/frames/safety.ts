export type Safety = 'safe' | 'unsafe' | 'unknown';

/** `safeLimit` is the game's lowest on-block value that is still safe. */
export function safetyOf(onBlock: number | null, safeLimit: number): Safety {
  if (onBlock === null) return 'unknown';
  return onBlock >= safeLimit ? 'safe' : 'unsafe';
}
