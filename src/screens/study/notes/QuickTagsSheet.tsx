import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListField } from '../../../components/ListField';
import { useForm } from '../../../context/useForm';
import { quickTagsOf, readTags, tagLabel, writeTags } from '../../../domain/quickTags';
import type { Game } from '../../../services/games';
import { FormSheet } from '../../shared/FormSheet';

export function QuickTagsSheet({
  game,
  onClose,
}: {
  game: Game;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    draftKey: `quickTags:${game.id}`,
    initial: { quickTags: writeTags(quickTagsOf(game), t) },
    save: (tx, { quickTags }) => tx.update('games', game.id, { quickTags: readTags(quickTags, t) }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('replayTags.edit')} form={form} onClose={onClose}>
      <ListField
        autoFocus
        label={t('common.tags')}
        hint={t('replayTags.hint')}
        suggestions={quickTagsOf({ quickTags: null }).map((tag) => tagLabel(tag, t))}
        {...form.field('quickTags')}
      />
    </FormSheet>
  );
}
