import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useShortcuts } from '../../../platform/useShortcuts';
import type { QuizCard } from '../../../services/quizzes';
import { radius, space } from '../../../styles/theme';
import { makeStyles, useIsSideways, useTheme } from '../../../styles/useTheme';
import { OriginLink } from '../../shared/OriginLink';
import { Verdicts } from '../Verdicts';

interface Props {
  card: QuizCard;
  onMark: (correct: boolean) => void;
}

/** One card. Reveal lies apart from Right and Wrong, so a double tap never marks unseen. */
export function CardFace({ card, onMark }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill } = useTheme();
  const sideways = useIsSideways();
  const half = sideways && styles.half;
  const [revealedId, setRevealedId] = useState<string>();
  const revealed = revealedId === card.id;
  const reveal = (): void => setRevealedId(card.id);
  useShortcuts(
    revealed
      ? { ArrowLeft: () => onMark(false), ArrowRight: () => onMark(true) }
      : { Space: reveal },
    useIsFocused(),
  );

  const side = (name: 'question' | 'answer'): ReactElement => (
    <>
      <Text variant="label" tone="muted">
        {t(`quizzes.${name}`)}
      </Text>
      <Text variant="title" centered>
        {card[name]}
      </Text>
    </>
  );

  return (
    <>
      <Card aria-live="polite" style={[styles.card, sideways && styles.beside]}>
        <View style={[styles.side, styles.question, half]}>{side('question')}</View>
        {revealed ? (
          <View style={[styles.side, styles.answer, half]}>
            {side('answer')}
            {card.origin && (
              <View style={styles.origin}>
                <OriginLink origin={card.origin} />
              </View>
            )}
          </View>
        ) : (
          <Touchable style={[styles.side, styles.cover, half]} onPress={reveal}>
            <Icon name="eye-outline" size={32} color={onFill} />
            <Text variant="heading" color={onFill}>
              {t('quizzes.reveal')}
            </Text>
          </Touchable>
        )}
      </Card>
      <Verdicts
        labels={[t('quizzes.wrong'), t('quizzes.right')]}
        disabled={!revealed}
        onVerdict={onMark}
      />
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { flexGrow: 1, padding: space.gap, borderRadius: radius.lg },
  side: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 124,
    padding: space.md,
    borderRadius: radius.md,
  },
  question: { flexGrow: 4 },
  beside: { flexDirection: 'row' },
  half: { flexGrow: 1, flexBasis: 0, minHeight: 0, padding: space.sm },
  answer: { backgroundColor: theme.tint.cyan },
  cover: { backgroundColor: theme.primary },
  origin: { maxWidth: '100%' },
}));
