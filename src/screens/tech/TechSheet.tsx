import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useCharacters } from '../../context/games';
import { useRecord } from '../../context/live';
import { useForm } from '../../context/useForm';
import { findCharacter } from '../../services/characters';
import { saveTech, type Tech, type TechInput } from '../../services/techs';
import { CharacterField } from '../shared/CharacterField';
import { FormSheet } from '../shared/FormSheet';
import { newDraftName } from '../shared/prefilled';
import { closeSaved, type TaggedSheetProps } from '../shared/taggedSheet';
import { TagsField } from '../shared/TagsField';
import { InputsField } from './InputsField';

interface Props extends TaggedSheetProps<'techs', 'name' | 'inputs' | 'description'> {
  tech?: Tech;
  /** Left out, a new tech starts with the game's main. */
  characterId?: string | null;
}

/** Adds a tech or, given one, edits it. */
export function TechSheet(props: Props): ReactElement {
  const { gameId, tech, characterId, prefill, origin, onClose } = props;
  const { t } = useTranslation();
  const game = useRecord('games', gameId);
  const main = findCharacter(useCharacters(gameId) ?? [], game?.mainCharacter ?? null);
  const character = useRecord('characters', tech ? tech.characterId : characterId);

  const start = tech ?? prefill;
  const form = useForm<TechInput, Tech>({
    draftKey: `tech:${tech?.id ?? newDraftName(props)}`,
    initial: {
      name: start?.name ?? '',
      character: character?.name ?? (tech ? '' : (main?.name ?? '')),
      inputs: start?.inputs ?? '',
      description: start?.description ?? '',
      tags: start?.tags?.join(', ') ?? '',
    },
    save: (tx, values) => saveTech(tx, { gameId, tech, origin }, values),
    onSaved: (saved) => closeSaved('techs', saved, props),
  });

  return (
    <FormSheet title={t(tech ? 'tech.edit' : 'tech.add')} form={form} onClose={onClose}>
      <TextField autoFocus={!tech} label={t('common.name')} {...form.field('name')} />
      {game && <InputsField game={game} {...form.field('inputs')} />}
      <TextField multiline label={t('tech.description')} {...form.field('description')} />
      <CharacterField
        gameId={gameId}
        label={t('common.character')}
        placeholder={t('matchups.anyCharacter')}
        {...form.field('character')}
      />
      <TagsField type="techs" gameId={gameId} {...form.field('tags')} />
    </FormSheet>
  );
}
