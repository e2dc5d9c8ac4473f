import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useList, useLive } from '../../../context/live';
import { dayOf } from '../../../domain/days';
import { listDue } from '../../../services/schedules';
import { go } from '../../navigate';
import { Screen } from '../../shared/Screen';
import { WithGame } from '../../shared/WithGame';
import { useDueCount } from '../useTraining';
import { Deck } from './Deck';

const CARDS_PER_SITTING = 50;

function Sitting({ gameId, onMore }: { gameId: string; onMore: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const due = useDueCount(gameId);
  // Chosen once, on no topic: marking a card changes what is due, but not this sitting.
  const ids = useLive(
    ['sitting', useId()],
    [],
    (db) => listDue(db, gameId, dayOf(Date.now()), CARDS_PER_SITTING),
    { enabled: due !== undefined },
  );
  const cards = useList('quizCards', { where: { id: ids } }, { enabled: !!ids });
  if (!ids || !cards) return null;
  return (
    <Deck
      cards={cards}
      next={due ? { label: t('review.more'), onPress: onMore } : undefined}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="good"
          message={t('review.none')}
          action={{
            label: t('review.openQuizzes'),
            onPress: () => go('Training', { part: 'quizzes' }),
          }}
        />
      }
    />
  );
}

/** Runs the active game's due cards, whichever quizzes they are in. */
export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const [sittings, setSittings] = useState(0);
  return (
    <WithGame title={t('review.title')}>
      {({ id }) => (
        <Screen title={t('review.title')}>
          <Sitting key={sittings} gameId={id} onMore={() => setSittings(sittings + 1)} />
        </Screen>
      )}
    </WithGame>
  );
}
