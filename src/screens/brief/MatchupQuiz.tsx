import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useList } from '../../context/live';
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
  const [quiz] =
    useList('quizzes', { where: { gameId, opponentCharacterId: opponentId }, limit: 1 }) ?? [];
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
