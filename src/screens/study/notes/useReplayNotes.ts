import { useList } from '../../../context/live';
import type { ReplayNote } from '../../../services/replays';

export const useReplayNotes = (replayId: string): ReplayNote[] | undefined =>
  useList('replayNotes', { where: { replayId } });
