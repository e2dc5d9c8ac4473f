import { t } from 'i18next';
import type { IconName } from '../../components/Icon';
import { useWrite } from '../../context/actions';
import { useLive, type LiveRead } from '../../context/live';
import { offerUndo, showToast } from '../../context/toasts';
import { usePaged, type Paged } from '../../context/usePaged';
import { fold } from '../../domain/text';
import {
  finishFocusItem,
  listFocus,
  reopenFocusItem,
  type FocusItem,
  type NamedFocusItem,
} from '../../services/focus';

export const FOCUS_ICONS: Record<FocusItem['refType'], IconName> = {
  text: 'create-outline',
  tech: 'flash-outline',
  matchup: 'people-outline',
};

const TOPICS = ['focusItems', 'techs', 'characters'] as const;

export const activeFocusRead = (gameId: string): LiveRead<NamedFocusItem[]> => [
  ['activeFocus', gameId],
  TOPICS,
  (db) => listFocus(db, { where: { gameId, done: false } }),
];

export const useActiveFocus = (gameId: string): NamedFocusItem[] | undefined =>
  useLive(...activeFocusRead(gameId));

/** Done items, the latest first. */
export function useDoneFocus(gameId: string): Paged<NamedFocusItem> {
  return usePaged(['doneFocus', gameId], TOPICS, (db, limit) =>
    listFocus(db, { where: { gameId, done: true }, descending: true, limit }),
  );
}

/** "Edge him out" does not start with Ed. Japanese and Chinese put no space after a name. */
const startsWithName = (text: string, name: string): boolean =>
  text.startsWith(name) && !/[a-z]/.test(text.charAt(name.length));

/** An item in one line. A goal that already starts with its link's name does not repeat it. */
export function focusLabel({ refType, refName: name, text }: FocusItem): string {
  if (!name) return text ?? t(`focus.kinds.${refType}`);
  if (!text) return refType === 'matchup' ? t('focus.versus', { name }) : name;
  return startsWithName(fold(text), fold(name)) ? text : t('focus.namedGoal', { name, text });
}

/** Marks an active item done, with Undo, or reopens a done one. */
export function useToggleDone(): (item: FocusItem) => void {
  const write = useWrite();
  // One name for every item: the second half of a double tap lands on the row that moved up.
  return (item) => {
    if (item.done) {
      return write((tx) => reopenFocusItem(tx, item), {
        once: 'reopen',
        onDone: () => showToast(t('focus.added')),
      });
    }
    const undo = (): void => write((tx) => reopenFocusItem(tx, item, item.order));
    write((tx) => finishFocusItem(tx, item), {
      once: 'finish',
      onDone: () => offerUndo(t('focus.finished'), undo),
    });
  };
}
