import { t } from 'i18next';
import type { IconName } from '../../components/Icon';
import { useWrite } from '../../context/actions';
import { useLive } from '../../context/live';
import { showToast } from '../../context/toasts';
import type { Query } from '../../services/database/query';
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

export function useFocusItems(query: Query<'focusItems'>): NamedFocusItem[] | undefined {
  return useLive(
    ['focus', query],
    ['focusItems', 'techs', 'characters'],
    (db) => listFocus(db, query),
    { keepPrevious: true },
  );
}

/** An item in one line. */
export function focusLabel({ refType, refName: name, text }: FocusItem): string {
  if (name && text && name !== text) return t('focus.namedGoal', { name, text });
  if (name) return refType === 'matchup' ? t('focus.versus', { name }) : name;
  return text ?? t(`focus.kinds.${refType}`);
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
      onDone: () => showToast(t('focus.finished'), { label: t('common.undo'), onPress: undo }),
    });
  };
}
