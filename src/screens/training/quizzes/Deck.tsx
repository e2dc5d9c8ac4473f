import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Inline } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { percentOf } from '../../../domain/percent';
import type { QuizCard } from '../../../services/quizzes';
import { size } from '../../../styles/theme';
import { goBack } from '../../navigate';
import { Headline } from '../Headline';
import { CardRow } from './CardRow';
import { gradeOf } from './grades';
import { Round, type Outcome } from './Round';

interface Props {
  cards: readonly QuizCard[];
  /** Shown when there is no card to ask. */
  empty: ReactElement;
  /** Gets the score of the whole deck. Retries are practice, and are not reported. */
  onScored?: (outcome: Outcome) => void;
  /** What else the result offers. */
  next?: ButtonProps;
}

/** A run through some cards, its result, and retries of the ones missed. */
export function Deck({ cards, empty, onScored, next }: Props): ReactElement {
  const { t } = useTranslation();
  const [retrying, setRetrying] = useState<Set<string>>();
  const [outcome, setOutcome] = useState<Outcome>();

  if (!outcome) {
    const asked = cards.filter(({ id }) => retrying?.has(id) ?? true);
    const finish = (result: Outcome): void => {
      setOutcome(result);
      if (!retrying) onScored?.(result);
    };
    return asked.length > 0 ? <Round cards={asked} onFinish={finish} /> : empty;
  }

  const { correct, total, missed } = outcome;
  const grade = gradeOf(correct, total);
  const retry = (): void => {
    setRetrying(new Set(missed.map(({ id }) => id)));
    setOutcome(undefined);
  };
  return (
    <CardList
      items={missed}
      style={styles.result}
      renderRow={(card) => <CardRow card={card} />}
      header={
        <>
          <Headline
            verdict={{ ...grade, title: t(`quizzes.verdicts.${grade.name}`) }}
            figure={t('training.percent', { percent: percentOf(correct, total) })}
            caption={t('quizzes.score', { correct, total })}
          >
            {correct < total && (
              <Button icon="refresh" label={t('quizzes.retryMissed')} onPress={retry} />
            )}
            <Inline wrap>
              {next && <Button grow kind="secondary" {...next} />}
              <Button
                grow
                kind={correct < total ? 'secondary' : 'primary'}
                label={t('common.done')}
                onPress={goBack}
              />
            </Inline>
          </Headline>
          {correct < total && <SectionHeader title={t('quizzes.missed')} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  result: { alignSelf: 'center', width: '100%', maxWidth: size.column },
});
