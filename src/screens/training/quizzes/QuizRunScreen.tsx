import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useWrite } from '../../../context/actions';
import { useList } from '../../../context/live';
import type { Quiz } from '../../../services/quizzes';
import { goBack, useParams } from '../../navigate';
import { Screen } from '../../shared/Screen';
import { WithRecord } from '../../shared/WithRecord';
import { Deck } from './Deck';
import type { Outcome } from './Round';

function QuizRun({ quiz: { id: quizId, gameId, title } }: { quiz: Quiz }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const cards = useList('quizCards', { where: { quizId } });
  const [runs, setRuns] = useState(0);
  const keep = ({ correct, total }: Outcome): void =>
    write((tx) =>
      tx.create('quizRuns', { gameId, quizId, correct, total, finishedAt: tx.stamps.now() }),
    );
  return (
    <Screen title={title}>
      {cards && (
        <Deck
          key={runs}
          cards={cards}
          onScored={keep}
          next={{ label: t('quizzes.again'), onPress: () => setRuns(runs + 1) }}
          empty={
            <EmptyState
              icon="albums-outline"
              message={t('quizzes.noCards')}
              action={{ label: t('common.goBack'), onPress: goBack }}
            />
          }
        />
      )}
    </Screen>
  );
}

export function QuizRunScreen(): ReactElement {
  return (
    <WithRecord type="quizzes" id={useParams<'QuizRun'>().id}>
      {(quiz) => <QuizRun quiz={quiz} />}
    </WithRecord>
  );
}
