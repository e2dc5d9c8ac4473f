import type { NotationStyle } from './records/games';
import { fold } from './text';

/** The notation that a game's players write, going by its name. */
export function usualNotation(gameName: string): NotationStyle {
  const name = fold(gameName);
  if (/tekken|鉄拳|铁拳|철권|^t\d$/.test(name)) return 'tekken';
  if (/mortal kombat|injustice|^mk ?(\d+|x)$/.test(name)) return 'nrs';
  return 'numpad';
}
