import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useCharacters } from '../../context/games';
import { useRecord } from '../../context/live';
import { useForm } from '../../context/useForm';
import { findCharacter } from '../../services/characters';
import { saveMatchupNote, type MatchupNote, type MatchupNoteInput } from '../../services/matchups';
import { CharacterField } from '../shared/CharacterField';
import { FormSheet } from '../shared/FormSheet';
import { newDraftName } from '../shared/prefilled';
import { closeSaved, type TaggedSheetProps } from '../shared/taggedSheet';
import { TagsField } from '../shared/TagsField';

interface Props extends TaggedSheetProps<'matchupNotes', 'body'> {
  note?: MatchupNote;
  /** Left out, the sheet asks for the opponent. */
  opponentId?: string | null;
  /** Left out, a new note starts with the game's main. */
  myCharacterId?: string | null;
}

/** Adds a matchup note or, given one, edits it. */
export function MatchupNoteSheet(props: Props): ReactElement {
  const { gameId, note, opponentId, myCharacterId, prefill, origin, onClose } = props;
  const { t } = useTranslation();
  const game = useRecord('games', gameId);
  const roster = useCharacters(gameId);
  const main = findCharacter(roster ?? [], game?.mainCharacter ?? null)?.name;
  const nameOf = (id?: string | null): string | undefined =>
    roster?.find((character) => character.id === id)?.name;

  const start = note ?? prefill;
  const form = useForm<MatchupNoteInput, MatchupNote>({
    draftKey: `matchupNote:${note?.id ?? newDraftName(props, opponentId)}`,
    initial: {
      opponent: nameOf(note?.opponentCharacterId ?? opponentId) ?? '',
      myCharacter: (note ? nameOf(note.myCharacterId) : (nameOf(myCharacterId) ?? main)) ?? '',
      body: start?.body ?? '',
      tags: start?.tags?.join(', ') ?? '',
    },
    save: (tx, values) => saveMatchupNote(tx, { gameId, note, origin }, values),
    onSaved: (saved) => closeSaved('matchupNotes', saved, props),
  });
  const opponent = (
    <CharacterField gameId={gameId} label={t('matchups.opponent')} {...form.field('opponent')} />
  );
  const asksOpponent = !note && !!roster && !nameOf(opponentId);

  return (
    <FormSheet
      title={
        note || asksOpponent
          ? t(note ? 'matchups.editNote' : 'matchups.newNote')
          : t('matchups.noteOn', { name: form.values.opponent })
      }
      form={form}
      deletes={['matchupNotes', note?.id]}
      onClose={onClose}
    >
      {asksOpponent && opponent}
      <TextField
        multiline
        autoFocus={!prefill}
        label={t('matchups.note')}
        placeholder={t('matchups.notePrompt')}
        {...form.field('body')}
      />
      <TagsField type="matchupNotes" gameId={gameId} {...form.field('tags')} />
      <CharacterField
        gameId={gameId}
        label={t('common.myCharacter')}
        placeholder={t('matchups.anyCharacter')}
        {...form.field('myCharacter')}
      />
      {note && opponent}
    </FormSheet>
  );
}
