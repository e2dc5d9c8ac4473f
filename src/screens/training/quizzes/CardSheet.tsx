import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../context/toasts';
import { useForm } from '../../../context/useForm';
import { NOTHING_PICKED, pickOf } from '../../../services/picks';
import { saveCard, type Quiz, type QuizCard } from '../../../services/quizzes';
import { go } from '../../navigate';
import { FormSheet } from '../../shared/FormSheet';
import { PickField } from '../../shared/PickField';
import { newDraftName, type PrefilledProps } from '../../shared/prefilled';

interface Props extends PrefilledProps<'question' | 'answer'> {
  /** Left out, the player picks a quiz or names a new one. */
  quiz?: Quiz;
  card?: QuizCard;
}

/** Adds a quiz card or, given one, edits it. */
export function CardSheet(props: Props): ReactElement {
  const { gameId, quiz, card, prefill, origin, onClose } = props;
  const { t } = useTranslation();
  const firstField = useRef<TextInput>(null);
  const [another, setAnother] = useState(false);
  const { question = '', answer = '' } = card ?? prefill ?? {};
  const form = useForm({
    draftKey: `card:${card?.id ?? quiz?.id ?? newDraftName(props)}`,
    initial: { question, answer, quiz: quiz ? pickOf('quizzes', quiz) : NOTHING_PICKED },
    save: (tx, values) => saveCard(tx, card, { ...values, gameId, origin }),
    onSaved: ({ quizId }) => {
      if (another) return firstField.current?.focus();
      onClose();
      if (quiz) return;
      const onPress = (): void => go('Training', { part: 'quizzes', id: quizId });
      showToast(t('quizzes.cardAdded'), { label: t('common.open'), onPress });
    },
  });
  return (
    <FormSheet
      title={t(card ? 'quizzes.editCard' : 'quizzes.addCard')}
      form={form}
      deletes={['quizCards', card?.id]}
      onClose={onClose}
    >
      <TextField
        multiline
        ref={firstField}
        autoFocus={!card}
        label={t('quizzes.question')}
        style={styles.side}
        {...form.field('question')}
      />
      <TextField
        multiline
        label={t('quizzes.answer')}
        style={styles.side}
        {...form.field('answer')}
      />
      {quiz && !card ? (
        <Checkbox label={t('quizzes.addAnother')} value={another} onChange={setAnother} />
      ) : (
        <PickField
          type="quizzes"
          gameId={gameId}
          label={t('kinds.quizzes')}
          placeholder={t('training.pickOrName')}
          {...form.field('quiz')}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ side: { minHeight: 84 } });
