import { t } from 'i18next';
import { useWrite } from '../../context/actions';
import { offerUndo } from '../../context/toasts';
import type { Move } from '../../domain/frames/move';
import { addStar, labelOf, type Answer, type StarredPunish } from '../../services/punishStars';

export interface Starring {
  starred: boolean;
  onToggle: () => void;
}

/** For each answer to a move: whether it is starred, and the tap that changes that. */
export function useStarring(
  move: Move,
  myCharacterId: string,
  stars: readonly StarredPunish[],
): (answer: Answer) => Starring {
  const write = useWrite();
  return (answer) => {
    const ids = stars.flatMap((star) => (star.answer.id === answer.id ? star.starIds : []));
    const once = `star:${answer.id}`;
    const undo = (): void => write((tx) => tx.restoreMany('punishStars', ids));
    const announce = (): void =>
      offerUndo(t('punishes.unstarred', { answer: labelOf(answer) }), undo);
    return {
      starred: ids.length > 0,
      onToggle: () =>
        ids.length > 0
          ? write((tx) => tx.removeMany('punishStars', ids), { once, onDone: announce })
          : write((tx) => addStar(tx, move, answer, myCharacterId), { once }),
    };
  };
}
