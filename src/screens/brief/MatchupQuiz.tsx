import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useFrameQuiz } from '../moves/useFrameQuiz';
import { openRecord } from '../shared/openRecord';

/** The quiz made from this opponent's frames, if there is one. */
export function MatchupQuiz({
  gameId,
  opponentId,
}: {
  gameId: string;
  opponentId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const quiz = useFrameQuiz(gameId, opponentId);
  if (!quiz) return null;
  return (
    <RowCard>
      <Row
        icon="albums-outline"
        tone="orange"
        overline={t('kinds.quizzes')}
        title={quiz.title}
        onPress={() => openRecord('quizzes', quiz)}
      />
    </RowCard>
  );
}
