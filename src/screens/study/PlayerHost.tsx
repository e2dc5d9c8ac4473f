import type { ReactElement } from 'react';
import { lazyPart } from '../../components/lazyPart';
import { usePlayer } from '../../context/player';

const Player = lazyPart(async () => (await import('.')).Player);

/** Sits above the navigator, so that the video outlives every screen. */
export function PlayerHost(): ReactElement | null {
  const session = usePlayer((player) => player.session);
  return session && <Player key={session.key} session={session} />;
}
