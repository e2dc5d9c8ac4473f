import { t } from 'i18next';
import { askable, shortQuizMoves } from '../domain/frameQuiz';
import { frameText, type Move } from '../domain/frames/move';
import { safetyOf } from '../domain/frames/safety';
import { findPunishes } from '../domain/punishes';
import type { Saved } from '../domain/records';
import { findCharacter, listCharacters, type Character } from './characters';
import type { Reader } from './database/reader';
import { recordOf } from './database/rows';
import type { Transaction } from './database/transaction';
import type { Game } from './games';
import { findMentions } from './mentions';
import { labelOf, listStarredPunishes, stillWorks, type StarredPunish } from './punishStars';

export type QuizLength = 'short' | 'full';

type Quiz = Saved<'quizzes'>;
type Asks = NonNullable<Saved<'quizCards'>['generated']>['asks'];

interface Matchup {
  game: Game;
  theirs: Move[];
  mine: Move[];
  stars: StarredPunish[];
}

const MOST_ANSWERS = { starred: 8, offered: 3 };

async function loadMatchup(db: Reader, game: Game, opponentId: string): Promise<Matchup> {
  const main = findCharacter(await listCharacters(db, game.id), game.mainCharacter);
  return {
    game,
    theirs: await db.list('moveRows', { where: { characterId: opponentId } }),
    mine: main ? await db.list('moveRows', { where: { characterId: main.id } }) : [],
    stars: await listStarredPunishes(db, { gameId: game.id, opponentCharacterId: opponentId }),
  };
}

async function movesToAsk(db: Reader, matchup: Matchup, length: QuizLength): Promise<Set<Move>> {
  const { theirs, stars, game } = matchup;
  const noted = new Set([
    ...stars.map(({ move }) => move.id),
    ...theirs.filter((move) => move.myNotes).map(({ id }) => id),
    ...(await findMentions(db, theirs)).flatMap(({ moveIds }) => moveIds),
  ]);
  return new Set([
    ...shortQuizMoves(theirs, noted, game),
    ...(length === 'full' ? askable(theirs) : []),
  ]);
}

/** The player's starred answers or, without any, the best by frames. Null if nothing is in time. */
function punishOf(move: Move, { stars, mine, game }: Matchup): string | null {
  const starred = stars.filter((star) => star.move.id === move.id && stillWorks(star));
  const source = starred.length > 0 ? 'starred' : 'offered';
  const found =
    source === 'starred'
      ? starred.map(({ answer }) => answer)
      : findPunishes(move, mine, game.notation).ready;
  const answers = found.slice(0, MOST_ANSWERS[source]).map(labelOf).join(' · ');
  return answers ? t(`frameQuiz.answers.${source}`, { answers }) : null;
}

function answerTo(asks: Asks, move: Move, matchup: Matchup): string | null {
  if (asks === 'punish') return punishOf(move, matchup);
  const safety = safetyOf(move.onBlock, matchup.game.safeLimit);
  return t(`frameQuiz.answers.${safety}`, { frames: frameText(move, 'onBlock') });
}

export async function findFrameQuiz(
  db: Reader,
  gameId: string,
  opponentCharacterId: string,
): Promise<Quiz | null> {
  const where = { gameId, opponentCharacterId };
  return (await db.list('quizzes', { where, limit: 1 }))[0] ?? null;
}

/**
 * Makes a matchup's quiz, or brings it up to date. Cards keep their reviews, a card that the player
 * deleted stays deleted, and an answer that they rewrote stays theirs.
 */
export async function makeFrameQuiz(
  tx: Transaction,
  game: Game,
  opponent: Character,
  length: QuizLength,
): Promise<Quiz> {
  const gameId = game.id;
  const character = opponent.name;
  const matchup = await loadMatchup(tx, game, opponent.id);
  const asked = await movesToAsk(tx, matchup, length);
  const quiz =
    (await findFrameQuiz(tx, gameId, opponent.id)) ??
    (await tx.create('quizzes', {
      gameId,
      opponentCharacterId: opponent.id,
      title: t('frameQuiz.title', { character }),
    }));
  const earlier = await tx.entries(`parent_id = ? AND +type = 'quizCards'`, [quiz.id]);
  const cards = new Map(
    earlier
      .map((entry) => recordOf<'quizCards'>(entry))
      .map((card) => [`${card.moveId} ${card.generated?.asks}`, card]),
  );

  const drafts = matchup.theirs.flatMap((move) =>
    (['safety', 'punish'] as const).flatMap((asks) => {
      const card = cards.get(`${move.id} ${asks}`);
      const wanted = card
        ? !card.deleted && card.answer === card.generated?.answer
        : asked.has(move);
      if (!wanted) return [];
      const answer = answerTo(asks, move, matchup) ?? (card && t('frameQuiz.answers.none'));
      return answer ? [{ card, move, asks, changes: { answer, generated: { asks, answer } } }] : [];
    }),
  );
  await tx.updateMany(
    'quizCards',
    drafts.flatMap(({ card, changes }) => (card ? [{ id: card.id, changes }] : [])),
    { housekeeping: true },
  );

  // "Your punish?" gives away that a move is unsafe, so those cards come last.
  const fresh = drafts
    .filter(({ card }) => !card)
    .sort((a, b) => Number(a.asks === 'punish') - Number(b.asks === 'punish'));
  const firstPosition = await tx.nextPosition('quizCards', { quizId: quiz.id });
  await tx.createMany(
    'quizCards',
    fresh.map(({ move, asks, changes }, at) => ({
      ...changes,
      gameId,
      quizId: quiz.id,
      moveId: move.id,
      order: firstPosition + at,
      question: t(`frameQuiz.questions.${asks}`, {
        character,
        move: move.name ? `${move.input} (${move.name})` : move.input,
      }),
    })),
  );
  return quiz;
}
