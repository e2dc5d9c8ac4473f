import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { holdPlayback } from '../../../context/playerActions';
import { useForm } from '../../../context/useForm';
import { tagLabel } from '../../../domain/quickTags';
import { formatTimecode, requireTimecode } from '../../../domain/timecode';
import { useFontScale } from '../../../platform/textSize';
import { useDismissKey } from '../../../platform/useDismissKey';
import { saveReplayNote, type ReplayNote } from '../../../services/replays';
import type { Replay } from '../../../services/studyQueue';
import { space } from '../../../styles/theme';
import { FormNotices } from '../../shared/FormSheet';

/** A saved note, or the stamp that a new one starts from. */
export type NoteStart = Pick<ReplayNote, 'timeSec' | 'body' | 'tags'> & { id?: string };

/** Enough for 12:34:56. */
const TIMECODE_WIDTH = 80;

interface Props {
  replay: Replay;
  start: NoteStart;
  quickTags: readonly string[];
  keys: boolean;
  onClose: () => void;
}

/** Writes a note in place, so that the frame it is about stays in view. The video waits meanwhile. */
export function NoteEditor({ replay, start, quickTags, keys, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const timeWidth = space.md + TIMECODE_WIDTH * useFontScale();
  const form = useForm({
    draftKey: `replayNote:${start.id ?? `new:${replay.id}`}`,
    initial: { body: start.body, tags: start.tags, timeSec: formatTimecode(start.timeSec) },
    save: (tx, values) =>
      saveReplayNote(tx, start.id, {
        ...values,
        gameId: replay.gameId,
        replayId: replay.id,
        timeSec: requireTimecode(values.timeSec, 'timeSec'),
      }),
    onSaved: onClose,
  });
  const { body, tags, timeSec } = form.values;
  const { error: timeError, ...timeField } = form.field('timeSec');
  const close = (): void => {
    // A draft without words would only hand its old time to the next note.
    if (!body.trim()) form.discard();
    onClose();
  };
  useEffect(() => holdPlayback(), []);
  useDismissKey(close, keys);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
      <Card style={styles.card}>
        <FormNotices form={form} />
        <TextField
          autoFocus
          multiline
          label={t('replay.note')}
          placeholder={t('replay.notePlaceholder')}
          style={styles.body}
          {...form.field('body')}
          // The draft takes the stamp along, so that unsaved words keep their second.
          onChange={(typed) => form.set({ body: typed, timeSec })}
        />
        <Inline wrap style={styles.line}>
          <TextField
            mono
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
            label={t('replay.time')}
            aria-invalid={!!timeError}
            style={[styles.time, { width: timeWidth }]}
            {...timeField}
          />
          <Button grow label={t('common.save')} style={styles.save} onPress={form.submit} />
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.cancel')}
            style={styles.cancel}
            onPress={close}
          />
        </Inline>
        {!!timeError && (
          <Text role="alert" variant="small" tone="bad">
            {timeError}
          </Text>
        )}
        <ChipRow>
          {[...new Set([...quickTags, ...start.tags, ...tags])].map((tag) => {
            const others = tags.filter((other) => other !== tag);
            const selected = others.length < tags.length;
            return (
              <Chip
                key={tag}
                label={tagLabel(tag, t)}
                selected={selected}
                onPress={() => form.set({ tags: selected ? others : [...tags, tag] })}
              />
            );
          })}
        </ChipRow>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1 },
  card: {
    marginHorizontal: space.md,
    marginTop: space.gap,
    marginBottom: 6,
    padding: space.gap,
    gap: space.sm,
  },
  body: { minHeight: 72 },
  line: { alignItems: 'flex-end' },
  time: { paddingRight: 0 },
  save: { paddingHorizontal: space.xs },
  cancel: { marginBottom: 3 },
});
