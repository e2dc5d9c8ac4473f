import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import type { Quiz } from '../../../services/quizzes';
import { go } from '../../navigate';
import { useQuizFacts } from './useQuizFacts';

export function QuizRow({ quiz }: { quiz: Quiz }): ReactElement {
  const facts = useQuizFacts(quiz);
  return (
    <Row
      title={quiz.title}
      subtitle={facts ? `${facts.size} · ${facts.lastScore}` : ' '}
      controls={facts && <Button compact {...facts.start} />}
      onPress={() => go('Training', { part: 'quizzes', id: quiz.id })}
    />
  );
}
