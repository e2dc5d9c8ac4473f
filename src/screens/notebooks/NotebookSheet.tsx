import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox';
import { TextField } from '../../components/TextField';
import { useActiveGame } from '../../context/games';
import { useForm } from '../../context/useForm';
import { addPage, type Notebook } from '../../services/notebooks';
import { go, onArrival } from '../navigate';
import { FormSheet } from '../shared/FormSheet';

interface Props {
  notebook?: Notebook;
  onClose: () => void;
}

/** Edits a notebook or, without one, adds it and opens its first page. */
export function NotebookSheet({ notebook, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const game = useActiveGame();
  const form = useForm({
    draftKey: `notebook:${notebook?.id ?? 'new'}`,
    initial: { title: notebook?.title ?? '', allGames: notebook?.gameId === null },
    save: async (tx, { title, allGames }) => {
      const gameId = allGames ? null : (notebook?.gameId ?? game?.id ?? null);
      const { id } = await tx.save('notebooks', notebook?.id, { title, gameId });
      return notebook ? null : addPage(tx, id);
    },
    onSaved: (firstPage) => {
      onClose();
      if (!firstPage) return;
      go('Notebooks', { id: firstPage.notebookId });
      onArrival(() => go('Notebooks', { id: firstPage.notebookId, pageId: firstPage.id }));
    },
  });
  return (
    <FormSheet
      title={t(notebook ? 'notebooks.edit' : 'notebooks.add')}
      form={form}
      onClose={onClose}
    >
      <TextField autoFocus label={t('notebooks.title')} {...form.field('title')} />
      {game && <Checkbox label={t('common.allGames')} {...form.field('allGames')} />}
    </FormSheet>
  );
}
