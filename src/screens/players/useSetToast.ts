import { useTranslation } from 'react-i18next';
import { useWrite } from '../../context/actions';
import { offerUndo } from '../../context/toasts';
import { outcomeOf, type RivalSet } from '../../domain/sets';

/** Says that a result was logged, and offers to take it back. */
export function useSetToast(): (set: RivalSet) => void {
  const { t } = useTranslation();
  const write = useWrite();
  return (set) =>
    offerUndo(t(`rivalry.logged.${outcomeOf(set)}`), () =>
      write((tx) => tx.remove('rivalSets', set.id)),
    );
}
