import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { Column, Inline } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useWrite } from '../../../context/actions';
import { markCard, type CardReview, type QuizCard } from '../../../services/quizzes';
import { space } from '../../../styles/theme';
import { Stage } from '../Stage';
import { CardFace } from './CardFace';

export interface Outcome {
  correct: number;
  total: number;
  missed: QuizCard[];
}

interface Props {
  /** Live: a card that is edited, added or deleted meanwhile shows so. */
  cards: readonly QuizCard[];
  onFinish: (outcome: Outcome) => void;
}

/** Shows each card once, and records its mark. */
export function Round({ cards, onFinish }: Props): ReactElement | null {
  const { t } = useTranslation();
  const write = useWrite();
  const [marks, setMarks] = useState<CardReview[]>([]);
  const [shuffled, setShuffled] = useState<Record<string, number>>({});
  const [takenBack, setTakenBack] = useState('');
  const verdicts = new Map(marks.map((mark) => [mark.cardId, mark.correct]));
  const waiting = cards
    .filter(({ id }) => !verdicts.has(id))
    .sort((a, b) => (shuffled[a.id] ?? 1) - (shuffled[b.id] ?? 1));
  const [card] = waiting;
  const total = cards.length;

  const over = !card;
  const finish = useEffectEvent(() => {
    const missed = cards.filter(({ id }) => !verdicts.get(id));
    onFinish({ correct: total - missed.length, total, missed });
  });
  useEffect(() => {
    if (over) finish();
  }, [over]);
  if (!card) return null;

  const mark = (correct: boolean): void =>
    write((tx) => markCard(tx, card, correct), {
      // Marking a card again after taking its mark back is no double tap.
      once: card.id + takenBack,
      onDone: (review) => setMarks((made) => [...made, review]),
    });
  const last = marks.at(-1);
  const unmark = ({ id }: CardReview): void =>
    write((tx) => tx.remove('cardReviews', id), {
      once: 'unmark',
      onDone: () => {
        setMarks((made) => made.filter((review) => review.id !== id));
        setTakenBack(id);
      },
    });
  const shuffle = (): void =>
    setShuffled(
      Object.fromEntries(cards.map(({ id }) => [id, verdicts.has(id) ? -1 : Math.random()])),
    );

  const seen = total - waiting.length;
  const place = t('quizzes.place', { place: seen + 1, total });
  return (
    <Stage>
      <Inline gap={space.xs}>
        <Column grow gap={6}>
          <Text variant="label" tone="muted">
            {place}
          </Text>
          <ProgressBar value={seen} max={total} label={place} />
        </Column>
        <IconButton
          icon="arrow-undo-outline"
          tone="muted"
          label={t('quizzes.unmark')}
          disabled={!last}
          onPress={last && (() => unmark(last))}
        />
        <IconButton
          icon="shuffle"
          tone="muted"
          label={t('quizzes.shuffle')}
          disabled={waiting.length < 2}
          onPress={shuffle}
        />
      </Inline>
      <CardFace card={card} onMark={mark} />
    </Stage>
  );
}
