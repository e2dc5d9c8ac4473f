import type { ReactElement } from 'react';
import { usePlayer } from '../../context/player';
import { later } from '../later';

const Player = later('Player');

/** Sits above the navigator, so that the video outlives every screen. */
export function PlayerHost(): ReactElement | null {
  const session = usePlayer((player) => player.session);
  return session && <Player key={session.key} session={session} />;
}
