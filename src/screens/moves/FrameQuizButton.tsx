import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useWrite } from '../../context/actions';
import { useList, useRecord } from '../../context/live';
import { askable, SHORT_QUIZ_MOVES } from '../../domain/frameQuiz';
import { makeFrameQuiz, type QuizLength } from '../../services/frameQuiz';
import type { Game } from '../../services/games';
import { openRecord } from '../shared/openRecord';
import { useFrameQuiz } from './useFrameQuiz';

const LENGTHS = ['short', 'full'] as const;

interface Props {
  game: Game;
  opponentId: string;
}

/** Makes a quiz from an opponent's frames. Without any frames there is nothing to offer. */
export function FrameQuizButton({ game, opponentId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const write = useWrite();
  const [length, setLength] = useState<QuizLength | null>(null);
  const opponent = useRecord('characters', opponentId);
  const count = askable(useList('moveRows', { where: { characterId: opponentId } }) ?? []).length;
  const quiz = useFrameQuiz(game.id, opponentId);
  if (!opponent || quiz === undefined || count === 0) return null;

  const label = t(quiz ? 'frameQuiz.update' : 'frameQuiz.make');
  const make = (chosen: QuizLength): void => {
    setLength(null);
    write((tx) => makeFrameQuiz(tx, game, opponent, chosen), {
      once: 'frameQuiz',
      onDone: (made) => openRecord('quizzes', made),
    });
  };
  return (
    <>
      <Button
        icon="albums-outline"
        label={label}
        onPress={() => (count > SHORT_QUIZ_MOVES ? setLength('short') : make('full'))}
      />
      {length && (
        <Sheet
          title={t('frameQuiz.title', { character: opponent.name })}
          onClose={() => setLength(null)}
          footer={<Button grow label={label} onPress={() => make(length)} />}
        >
          <Text>{t(quiz ? 'frameQuiz.aboutUpdate' : 'frameQuiz.about')}</Text>
          <ChipChoice
            wrap
            options={LENGTHS.map((value) => ({ value, label: t(`frameQuiz.lengths.${value}`) }))}
            value={length}
            onChange={setLength}
          />
          <Text variant="small" tone="muted">
            {length === 'short' ? t('frameQuiz.shortHint') : t('frameQuiz.fullHint', { count })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
