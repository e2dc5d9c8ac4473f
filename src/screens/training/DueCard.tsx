import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import type { Game } from '../../services/games';
import { go } from '../navigate';
import { useDueCount } from './useTraining';

/** Offers the cards that are due today, if there are any. */
export function DueCard({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation();
  const count = useDueCount(game.id);
  if (!count) return null;
  return (
    <RowCard>
      <Row
        icon="albums-outline"
        tone="orange"
        overline={t('review.title')}
        title={t('review.due', { count })}
        onPress={() => go('Review')}
      />
    </RowCard>
  );
}
