import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useCharacters } from '../../context/games';
import { useRecord } from '../../context/live';
import { showToast } from '../../context/toasts';
import { useForm } from '../../context/useForm';
import type { Origin } from '../../domain/records';
import { saveMatchupNote, type MatchupNote, type MatchupNoteInput } from '../../services/matchups';
import { go } from '../navigate';
import { CharacterField } from '../shared/CharacterField';
import { FormSheet } from '../shared/FormSheet';
import { TagsField } from '../shared/TagsField';

interface Props {
  gameId: string;
  note?: MatchupNote;
  /** Left out, the sheet asks for the opponent. */
  opponentId?: string | null;
  /** Left out, a new note starts with the game's main. */
  myCharacterId?: string | null;
  prefill?: { body?: string; tags?: readonly string[] };
  origin?: Origin;
  /** Left out, a toast offers to open the saved note. */
  onSaved?: (note: MatchupNote) => void;
  onClose: () => void;
}

/** Adds a matchup note or, given one, edits it. */
export function MatchupNoteSheet({
  gameId,
  note,
  opponentId,
  myCharacterId,
  prefill,
  origin,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const main = useRecord('games', gameId)?.mainCharacter;
  const roster = useCharacters(gameId);
  const nameOf = (id?: string | null): string | undefined =>
    roster?.find((character) => character.id === id)?.name;
  const offerToOpen = ({ id, opponentCharacterId }: MatchupNote): void =>
    showToast(t('matchups.noteSaved'), {
      label: t('common.open'),
      onPress: () => go('Matchups', { id: opponentCharacterId, noteId: id }),
    });

  const start = note ?? prefill;
  const place = origin ? `${origin.replayId}:${origin.timeSec}` : (opponentId ?? gameId);
  const form = useForm<MatchupNoteInput, MatchupNote>({
    draftKey: `matchupNote:${note?.id ?? `new:${place}`}`,
    initial: {
      opponent: nameOf(note?.opponentCharacterId ?? opponentId) ?? '',
      myCharacter: (note ? nameOf(note.myCharacterId) : (nameOf(myCharacterId) ?? main)) ?? '',
      body: start?.body ?? '',
      tags: start?.tags?.join(', ') ?? '',
    },
    save: (tx, values) => saveMatchupNote(tx, { gameId, note, origin }, values),
    onSaved: (saved) => {
      onClose();
      (onSaved ?? offerToOpen)(saved);
    },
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
