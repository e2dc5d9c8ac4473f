import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import type { Quiz } from '../../../services/quizzes';
import { go } from '../../navigate';
import { RowWithButtons } from '../RowWithButtons';
import { useQuizFacts } from './useQuizFacts';

export function QuizRow({ quiz }: { quiz: Quiz }): ReactElement {
  const { size, lastScore, start } = useQuizFacts(quiz);
  return (
    <RowWithButtons buttons={<Button kind="secondary" {...start} />}>
      <Row
        icon="help-circle-outline"
        tone="purple"
        title={quiz.title}
        subtitle={size ? `${size} · ${lastScore}` : ' '}
        onPress={() => go('Training', { part: 'quizzes', id: quiz.id })}
      />
    </RowWithButtons>
  );
}
