import { activeAmong } from '../../context/games';
import { listRead, readAhead, type LiveRead } from '../../context/live';
import { usePreferences } from '../../context/preferences';
import type { Workspace } from '../../context/workspace';
import { dayOf } from '../../domain/days';
import { activeFocusRead } from '../focus/useFocus';
import { nextReplayRead } from '../study/NextReplayCard';
import { plansRead } from '../training/TodayCard';
import { repsRead } from '../training/useTraining';
import { ranksRead, trendRead } from './RankCard';

const cardReads = (gameId: string, today: string): LiveRead<unknown>[] => [
  plansRead(gameId, today),
  repsRead(gameId, today),
  trendRead(gameId),
  ranksRead,
  activeFocusRead(gameId),
  nextReplayRead(gameId),
];

/** Reads what Home's cards show, so that they appear together. A card reports its own failure. */
export async function readHomeAhead(workspace: Workspace): Promise<void> {
  const games = await readAhead(workspace, listRead('games')).catch(() => []);
  const game = activeAmong(games, usePreferences.getState().activeGameId);
  const reads = game ? cardReads(game.id, dayOf(Date.now())) : [];
  await Promise.allSettled(reads.map((read) => readAhead(workspace, read)));
}
