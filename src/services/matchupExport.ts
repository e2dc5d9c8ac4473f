import { t } from 'i18next';
import { frameText } from '../domain/frames/move';
import { bulletList, heading, joinBlocks } from '../domain/markdown/writeMarkdown';
import { withAside } from '../domain/withAside';
import { listCharacters, type Character } from './characters';
import type { Reader } from './database/reader';
import { listMatchupNotes, type MatchupNote } from './matchups';
import {
  isMove,
  labelOf,
  listStarredPunishes,
  stillWorks,
  type StarredPunish,
} from './punishStars';

function noteText({ body, tags }: MatchupNote): string {
  return `${body}\n${tags.map((tag) => `#${tag}`).join(' ')}`.trim();
}

function punishText({ move, answer }: StarredPunish): string {
  const blocked = withAside(move.input, frameText(move, 'onBlock'));
  const warning = stillWorks({ move, answer }) ? '' : t('punishes.tooSlow');
  return `${blocked} → ${withAside(labelOf(answer), isMove(answer) ? warning : answer.inputs)}`;
}

/** A matchup's notes and starred punishes, under the character that each is for. */
export async function matchupAsMarkdown(
  db: Reader,
  { id, gameId, name }: Character,
): Promise<string> {
  const [game, roster, notes, punishes] = await Promise.all([
    db.get('games', gameId),
    listCharacters(db, gameId),
    listMatchupNotes(db, id),
    listStarredPunishes(db, { gameId, opponentCharacterId: id }),
  ]);

  const section = <Item extends { myCharacterId: string | null }>(
    title: string,
    items: readonly Item[],
    textOf: (item: Item) => string,
  ): string[] => {
    const lists = [undefined, ...roster].flatMap((mine) => {
      const texts = items
        .filter((item) => roster.find((one) => one.id === item.myCharacterId) === mine)
        .map(textOf);
      if (texts.length === 0) return [];
      return [
        mine ? heading(3, t('matchups.playingAs', { name: mine.name })) : '',
        bulletList(texts),
      ];
    });
    return lists.length > 0 ? [heading(2, title), ...lists] : [];
  };
  return joinBlocks([
    heading(1, t('matchups.exportTitle', { name, game: game?.name })),
    ...section(t('matchups.parts.notes'), notes, noteText),
    ...section(t('matchups.parts.punishes'), punishes, punishText),
  ]);
}
