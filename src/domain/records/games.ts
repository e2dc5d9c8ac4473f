import { declareRecord } from './declare';
import { id, listOf, oneOf, orNull, position, requiredText, whole, withDefault } from './fields';

export const NOTATION_STYLES = ['numpad', 'tekken', 'nrs', 'plain'] as const;
export type NotationStyle = (typeof NOTATION_STYLES)[number];

export const DEFAULT_SAFE_LIMIT = -3;

export const characterName = requiredText(40);

export const gameRecords = {
  games: declareRecord(
    {
      name: requiredText(60),
      mainCharacter: orNull(characterName),
      sortIndex: position,
      /** The lowest on-block value that is still safe. */
      safeLimit: withDefault(whole(-99, 0), DEFAULT_SAFE_LIMIT),
      notation: withDefault(oneOf(NOTATION_STYLES), 'numpad'),
      /** The one-tap replay tags. Null means the built-in ones, in the player's language. */
      quickTags: orNull(listOf(requiredText(40), 12).wrapped),
      /** Set on the tombstone of a merged game: the game that took its records. */
      sameAs: orNull(id),
    },
    { text: ['name'], sortBy: 'sortIndex' },
  ),
  characters: declareRecord(
    {
      gameId: id,
      name: characterName,
      /** Set on a namesake made on another device: the character that stands for both. */
      sameAs: orNull(id),
    },
    { parents: ['sameAs'], text: ['name'], sortBy: 'name' },
  ),
};
