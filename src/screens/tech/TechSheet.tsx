import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useRecord } from '../../context/live';
import { showToast } from '../../context/toasts';
import { useForm } from '../../context/useForm';
import type { Origin } from '../../domain/records';
import { saveTech, type Tech, type TechInput } from '../../services/techs';
import { go } from '../navigate';
import { CharacterField } from '../shared/CharacterField';
import { FormSheet } from '../shared/FormSheet';
import { TagsField } from '../shared/TagsField';
import { InputsField } from './InputsField';

interface Props {
  gameId: string;
  tech?: Tech;
  /** Left out, a new tech starts with the game's main. */
  characterId?: string | null;
  prefill?: { name?: string; inputs?: string; description?: string; tags?: readonly string[] };
  origin?: Origin;
  /** Left out, a toast offers to open the saved tech. */
  onSaved?: (tech: Tech) => void;
  onClose: () => void;
}

/** Adds a tech or, given one, edits it. */
export function TechSheet({
  gameId,
  tech,
  characterId,
  prefill,
  origin,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const game = useRecord('games', gameId);
  const character = useRecord('characters', tech ? tech.characterId : characterId);
  const offerToOpen = ({ id }: Tech): void =>
    showToast(t('tech.saved'), { label: t('common.open'), onPress: () => go('Tech', { id }) });

  const start = tech ?? prefill;
  const place = origin ? `${origin.replayId}:${origin.timeSec}` : gameId;
  const form = useForm<TechInput, Tech>({
    draftKey: `tech:${tech?.id ?? `new:${place}`}`,
    initial: {
      name: start?.name ?? '',
      character: character?.name ?? (tech ? '' : (game?.mainCharacter ?? '')),
      inputs: start?.inputs ?? '',
      description: start?.description ?? '',
      tags: start?.tags?.join(', ') ?? '',
    },
    save: (tx, values) => saveTech(tx, { gameId, tech, origin }, values),
    onSaved: (saved) => {
      onClose();
      (onSaved ?? offerToOpen)(saved);
    },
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
