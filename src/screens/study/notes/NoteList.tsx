import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../../components/CardList';
import { Text } from '../../../components/Text';
import type { ReplayNote } from '../../../services/replays';
import type { Replay } from '../../../services/studyQueue';
import { space } from '../../../styles/theme';
import { NoteRow } from './NoteRow';
import { useFollowedNote } from './useFollowedNote';
import { useReplayNotes } from './useReplayNotes';

interface Props extends Pick<Replay, 'myCharacterId' | 'opponentCharacterId'> {
  replayId: string;
  header: ReactNode;
  onMenu: (note: ReplayNote) => void;
}

/** The list knows nothing of the clock: each row watches for its own turn to be lit. */
export const NoteList = memo(function NoteList({
  replayId,
  myCharacterId,
  opponentCharacterId,
  header,
  onMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const notes = useReplayNotes(replayId);
  const times = useMemo(() => (notes ?? []).map((note) => note.timeSec), [notes]);
  const characterIds = useMemo(
    () => [opponentCharacterId, myCharacterId],
    [opponentCharacterId, myCharacterId],
  );
  return (
    <CardList
      fullWidth
      items={notes}
      header={header}
      style={!header && styles.list}
      contentContainerStyle={[styles.content, !!header && styles.headed]}
      empty={
        <Text tone="muted" centered style={styles.empty}>
          {t('replay.noNotes')}
        </Text>
      }
      renderRow={(note) => (
        <NoteRow note={note} times={times} characterIds={characterIds} onMenu={onMenu} />
      )}
      {...useFollowedNote(times, !header)}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: space.gap },
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
  headed: { paddingTop: space.sm },
  empty: { padding: space.lg },
});
