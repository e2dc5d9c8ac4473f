import { t } from 'i18next';
import { askable, shortQuizMoves } from '../domain/frameQuiz';
import { frameText, type Move } from '../domain/frames/move';
import { safetyOf } from '../domain/frames/safety';
import { findPunishes } from '../domain/punishes';
import type { Saved } from '../domain/records';
import { withAside } from '../domain/withAside';
import { findCharacter, listCharacters, type Character } from './characters';
import type { Reader } from './database/reader';
import { recordOf } from './database/rows';
import type { Transaction } from './database/transaction';
import type { Game } from './games';
import { findMentions } from './mentions';
import { labelOf, listStarredPunishes, stillWorks, type StarredPunish } from './punishStars';

export type QuizLength = 'short' | 'full';

type Quiz = Saved<'quizzes'>;
type Card = Saved<'quizCards'>;
type Asks = NonNullable<Card['generated']>['asks'];

interface Matchup {
  game: Game;
  theirs: Move[];
  mine: Move[];
  /** Everyone but the player's main. */
  others: Character[];
  stars: StarredPunish[];
}

const MOST_ANSWERS = { starred: 8, offered: 3 };

async function loadMatchup(db: Reader, game: Game, opponentId: string): Promise<Matchup> {
  const roster = await listCharacters(db, game.id);
  const main = findCharacter(roster, game.mainCharacter);
  return {
    game,
    others: roster.filter((character) => character !== main),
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
function punishOf(move: Move, { stars, mine, others, game }: Matchup): string | null {
  const withOwner = ({ answer, myCharacterId }: StarredPunish): string =>
    withAside(labelOf(answer), others.find(({ id }) => id === myCharacterId)?.name);
  const starred = stars.filter((star) => star.move.id === move.id && stillWorks(star));
  const source = starred.length > 0 ? 'starred' : 'offered';
  const found =
    source === 'starred'
      ? starred.map(withOwner)
      : findPunishes(move, mine, game.notation).ready.map(labelOf);
  const answers = found.slice(0, MOST_ANSWERS[source]).join(' · ');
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
 * Makes the function that finds a move's card, deleted or not. A table that was cleared and imported
 * again has new moves, which take over the cards that ask their questions.
 */
async function cardFinder(
  db: Reader,
  quiz: Quiz,
  moves: readonly Move[],
): Promise<(move: Move, asks: Asks, question: string) => Card | undefined> {
  const entries = await db.entries(`parent_id = ? AND +type = 'quizCards' ORDER BY sort_key`, [
    quiz.id,
  ]);
  const cards = entries.map((entry) => recordOf<'quizCards'>(entry));
  const byMove = new Map(cards.map((card) => [`${card.moveId} ${card.generated?.asks}`, card]));
  const moveIds = new Set(moves.map(({ id }) => id));
  const orphans = cards.filter(({ moveId }) => moveId && !moveIds.has(moveId));
  const adopt = (question: string): Card | undefined => {
    const at = orphans.findIndex((card) => card.question === question);
    return at < 0 ? undefined : orphans.splice(at, 1)[0];
  };
  return (move, asks, question) => byMove.get(`${move.id} ${asks}`) ?? adopt(question);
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
  const cardFor = await cardFinder(tx, quiz, matchup.theirs);

  const drafts = matchup.theirs.flatMap((move) =>
    (['safety', 'punish'] as const).flatMap((asks) => {
      const question = t(`frameQuiz.questions.${asks}`, {
        character,
        move: withAside(move.input, move.name),
      });
      const card = cardFor(move, asks, question);
      const wanted = card
        ? !card.deleted && card.answer === card.generated?.answer
        : asked.has(move);
      if (!wanted) return [];
      const answer = answerTo(asks, move, matchup) ?? (card && t('frameQuiz.answers.none'));
      if (!answer) return [];
      const changes = { moveId: move.id, answer, generated: { asks, answer } };
      return [{ card, asks, question, changes }];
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
    fresh.map(({ question, changes }, at) => ({
      ...changes,
      gameId,
      quizId: quiz.id,
      order: firstPosition + at,
      question,
    })),
  );
  return quiz;
}
