import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { useForm } from '../../../context/useForm';
import type { Quiz } from '../../../services/quizzes';
import { go } from '../../navigate';
import { FormSheet } from '../../shared/FormSheet';

interface Props {
  gameId: string;
  quiz?: Quiz;
  onClose: () => void;
}

/** Adds a quiz and opens it for its cards or, given one, renames it. */
export function QuizSheet({ gameId, quiz, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    draftKey: `quiz:${quiz?.id ?? gameId}`,
    initial: { title: quiz?.title ?? '' },
    save: (tx, { title }) => tx.save('quizzes', quiz?.id, { gameId, title }),
    onSaved: ({ id }) => {
      onClose();
      if (!quiz) go('Training', { part: 'quizzes', id });
    },
  });
  return (
    <FormSheet title={t(quiz ? 'quizzes.edit' : 'quizzes.add')} form={form} onClose={onClose}>
      <TextField autoFocus label={t('quizzes.name')} {...form.field('title')} />
    </FormSheet>
  );
}
