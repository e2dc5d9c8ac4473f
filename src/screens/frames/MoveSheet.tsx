import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { useForm } from '../../context/useForm';
import { useFormat } from '../../context/useFormat';
import { FRAME_COLUMNS, frameText, type FrameColumn, type Move } from '../../domain/frames/move';
import { readCell } from '../../domain/frames/readCell';
import { saveMove, type MoveValues } from '../../services/frames/saveMove';
import { CharacterField } from '../shared/CharacterField';
import { FormSheet } from '../shared/FormSheet';

interface Props {
  gameId: string;
  /** Left out, the sheet asks for the character. */
  characterId?: string;
  move?: Move;
  onClose: () => void;
  onSaved?: (move: Move) => void;
  onDeleted?: () => void;
}

/** Adds a move or, given one, edits it. */
export function MoveSheet({
  gameId,
  move,
  characterId = move?.characterId,
  onClose,
  onSaved,
  onDeleted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm<MoveValues, Move>({
    draftKey: `move:${move?.id ?? `new:${characterId ?? gameId}`}`,
    initial: {
      character: '',
      input: move?.input ?? '',
      name: move?.name ?? '',
      startupText: move ? frameText(move, 'startup') : '',
      onBlockText: move ? frameText(move, 'onBlock') : '',
      onHitText: move ? frameText(move, 'onHit') : '',
      damage: move?.damage ?? '',
      hitLevel: move?.hitLevel ?? '',
      notes: move?.notes ?? '',
      myNotes: move?.myNotes ?? '',
    },
    save: (tx, values) => saveMove(tx, { gameId, characterId, id: move?.id }, values),
    onSaved: (saved) => {
      onClose();
      onSaved?.(saved);
    },
  });

  /** Says which number counts, where the cell is more than a plain one. */
  const readingOf = (column: FrameColumn): string | undefined => {
    const typed = form.values[`${column}Text`].trim();
    const frames = readCell(column, typed);
    if (typed === '' || Number(typed) === frames) return undefined;
    if (frames === null) return t('frames.countsAsUnknown');
    return t('frames.countsAs', { frames: column === 'startup' ? frames : format.signed(frames) });
  };

  return (
    <FormSheet
      title={t(move ? 'frames.editMove' : 'frames.addMove')}
      form={form}
      deletes={['moveRows', move?.id]}
      onClose={onClose}
      onDeleted={onDeleted}
    >
      {!characterId && (
        <CharacterField
          gameId={gameId}
          label={t('common.character')}
          {...form.field('character')}
        />
      )}
      <TextField
        mono
        autoFocus={!move && !!characterId}
        label={t('frames.columns.input')}
        {...form.field('input')}
      />
      <TextField label={t('frames.columns.name')} {...form.field('name')} />
      <Inline wrap style={styles.row}>
        {FRAME_COLUMNS.map((column) => (
          <View key={column} style={styles.cell}>
            <TextField
              mono
              keyboardType="numbers-and-punctuation"
              label={t(`frames.columns.${column}`)}
              hint={readingOf(column)}
              {...form.field(`${column}Text`)}
            />
          </View>
        ))}
      </Inline>
      <Inline>
        <TextField grow mono label={t('frames.columns.damage')} {...form.field('damage')} />
        <TextField grow mono label={t('frames.columns.hitLevel')} {...form.field('hitLevel')} />
      </Inline>
      <TextField
        multiline
        label={t('frames.columns.myNotes')}
        hint={t('frames.myNotesHint')}
        {...form.field('myNotes')}
      />
      {!!move?.notes && (
        <TextField
          multiline
          label={t('frames.importedNotes')}
          hint={t('frames.importedNotesHint')}
          {...form.field('notes')}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexBasis: 88 },
});
