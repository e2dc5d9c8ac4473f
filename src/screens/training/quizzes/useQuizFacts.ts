import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/Button';
import { useLive } from '../../../context/live';
import { percentOf } from '../../../domain/percent';
import type { Quiz } from '../../../services/quizzes';
import { go } from '../../navigate';

interface QuizFacts {
  size: string;
  lastScore: string;
  /** Disabled while the quiz has no cards. */
  start: ButtonProps;
}

/** A quiz's size and last score in words, empty while loading, and its Start button. */
export function useQuizFacts({ id, title }: Quiz): QuizFacts {
  const { t } = useTranslation();
  const where = { quizId: id };
  const found = useLive(['quizFacts', id], ['quizCards', 'quizRuns'], (db) =>
    Promise.all([
      db.count('quizCards', { where }),
      db.list('quizRuns', { where, descending: true, limit: 1 }),
    ]),
  );
  const start: ButtonProps = {
    icon: 'play',
    label: t('training.start'),
    'aria-label': t('training.startNamed', { name: title }),
    onPress: () => go('QuizRun', { id }),
  };
  if (!found) return { size: '', lastScore: '', start };
  const [count, [run]] = found;
  return {
    size: t('quizzes.cardCount', { count }),
    lastScore: run
      ? t('quizzes.lastScore', { percent: percentOf(run.correct, run.total) })
      : t('quizzes.neverRun'),
    start: { ...start, disabled: count === 0 },
  };
}
