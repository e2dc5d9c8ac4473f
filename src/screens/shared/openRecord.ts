import { setActiveGame } from '../../context/games';
import type { RecordType, Saved } from '../../domain/records';
import { go } from '../navigate';

const OPENERS: { [T in RecordType]: (record: Saved<T>) => void } = {
  games: () => go('Games'),
  characters: ({ id, sameAs }) => go('Matchups', { id: sameAs ?? id }),
  rankEntries: () => go('Progress'),
  playerProfiles: ({ id }) => go('Players', { id }),
  rivalSets: ({ profileId }) => go('Players', { id: profileId }),
  matchupNotes: (note) => go('Matchups', { id: note.opponentCharacterId, noteId: note.id }),
  notebooks: ({ id }) => go('Notebooks', { id }),
  notebookPages: (page) => go('Notebooks', { id: page.notebookId, pageId: page.id }),
  techs: ({ id }) => go('Tech', { id }),
  replays: ({ id }) => go('Replay', { id }),
  replayNotes: (note) => go('Replay', { id: note.replayId, t: String(note.timeSec) }),
  focusItems: () => go('Focus'),
  drills: ({ id }) => go('Training', { part: 'drills', id }),
  drillLogs: ({ drillId }) => go('Training', { part: 'drills', id: drillId }),
  plans: ({ id }) => go('Training', { part: 'plans', id }),
  planSteps: ({ planId }) => go('Training', { part: 'plans', id: planId }),
  quizzes: ({ id }) => go('Training', { part: 'quizzes', id }),
  quizCards: (card) => go('Training', { part: 'quizzes', id: card.quizId, cardId: card.id }),
  quizRuns: ({ quizId }) => go('Training', { part: 'quizzes', id: quizId }),
  cardReviews: () => go('Review'),
  moveRows: ({ id }) => go('Move', { id }),
  punishStars: ({ moveId }) => go('Move', { id: moveId }),
};

/** Opens a record where it lives, in its own game: a note in its matchup, a replay at its second. */
export function openRecord<T extends RecordType>(type: T, record: Saved<T>): void {
  const { gameId } = record as { gameId?: string | null };
  if (gameId) setActiveGame(gameId);
  OPENERS[type](record);
}
