import type { MessageKey } from '../locales/keys';
import { distinctNames, fold, splitList } from './text';

/** The tag whose notes describe how an opponent plays. */
export const HABIT_TAG = 'habit';

/** Stored under these names in every language, so that a change of language keeps them one tag. */
const BUILT_IN = new Map<string, MessageKey>([
  ['missed punish', 'replayTags.missedPunish'],
  [HABIT_TAG, 'replayTags.habit'],
  ['drop', 'replayTags.drop'],
  ['steal this', 'replayTags.stealThis'],
]);

type Translate = (key: MessageKey) => string;

/** A game's one-tap tags, as they are stored. */
export function quickTagsOf(game: { quickTags: string[] | null }): string[] {
  return game.quickTags ?? [...BUILT_IN.keys()];
}

/** A stored tag as the player reads it. */
export function tagLabel(tag: string, t: Translate): string {
  const key = BUILT_IN.get(tag);
  return key ? t(key) : tag;
}

/** Stored tags as the text of a form field. */
export function writeTags(tags: readonly string[], t: Translate): string {
  return tags.map((tag) => tagLabel(tag, t)).join(', ');
}

/** Typed tags as they are stored. */
export function readTags(text: string, t: Translate): string[] {
  const stored = new Map([...BUILT_IN].map(([tag, key]) => [fold(t(key)), tag]));
  return distinctNames(splitList(text).map((label) => stored.get(fold(label)) ?? label));
}
