import { t } from 'i18next';
import { useWrite } from '../../context/actions';
import { showToast } from '../../context/toasts';
import { addFocusItem } from '../../services/focus';
import { go } from '../navigate';

/** Puts a tech or a matchup on the Focus List in one tap. */
export function useAddToFocus(
  refType: 'tech' | 'matchup',
  { id, gameId }: { id: string; gameId: string },
): () => void {
  const write = useWrite();
  const open = { label: t('common.open'), onPress: () => go('Focus') };
  return () =>
    write((tx) => addFocusItem(tx, { gameId, refType, refId: id }), {
      once: 'addToFocus',
      onDone: () => showToast(t('focus.added'), open),
    });
}
