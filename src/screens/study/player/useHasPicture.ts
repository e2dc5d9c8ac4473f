import { usePlayer } from '../../../context/player';
import { linkOf } from '../../../domain/replays/videoLink';
import type { Replay } from '../../../services/studyQueue';

/** Whether the open replay's video is showing or on its way. Without it, times are typed. */
export function useHasPicture(replay: Replay): boolean {
  return usePlayer((player) => !player.failure) && linkOf(replay)?.kind !== 'twitch';
}
