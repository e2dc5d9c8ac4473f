import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../../components/Chip';
import { Field } from '../../components/Field';
import { TextField } from '../../components/TextField';
import { usualNotation } from '../../domain/gameDefaults';
import { NOTATION_STYLES } from '../../domain/records/games';
import type { Game } from '../../services/games';
import { CharacterField } from '../shared/CharacterField';
import { FormSheet } from '../shared/FormSheet';
import { useGameForm } from './useGameForm';

/** Adds a game or, given one, edits it. */
export function GameSheet({ game, onClose }: { game?: Game; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useGameForm(game, onClose);
  const notation = form.values.notation ?? usualNotation(form.values.name);
  return (
    <FormSheet title={t(game ? 'games.edit' : 'games.add')} form={form} onClose={onClose}>
      <TextField
        autoFocus={!game}
        autoCapitalize="words"
        label={t('games.name')}
        {...form.field('name')}
      />
      <CharacterField
        gameId={game?.id ?? ''}
        label={t('games.mainCharacter')}
        {...form.field('mainCharacter')}
      />
      <Field label={t('games.notation')} hint={t(`games.notationHints.${notation}`)}>
        <ChipChoice
          wrap
          options={NOTATION_STYLES.map((value) => ({
            value,
            label: t(`games.notations.${value}`),
          }))}
          value={notation}
          onChange={(chosen) => form.set({ notation: chosen })}
        />
      </Field>
      {game && (
        <TextField
          mono
          keyboardType="numbers-and-punctuation"
          label={t('games.safeLimit')}
          hint={t('games.safeLimitHint')}
          {...form.field('safeLimit')}
        />
      )}
    </FormSheet>
  );
}
