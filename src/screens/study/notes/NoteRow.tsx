import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAimedTap } from '../../../components/useAimedTap';
import { usePlayer } from '../../../context/player';
import { seek } from '../../../context/playerActions';
import { tagLabel } from '../../../domain/quickTags';
import { hashTags } from '../../../domain/replays/noteText';
import { currentNoteIndex } from '../../../domain/replays/playback';
import { linkAt, linkOf } from '../../../domain/replays/videoLink';
import { formatTimecode } from '../../../domain/timecode';
import { openOutside } from '../../../platform/openOutside';
import type { ReplayNote } from '../../../services/replays';
import { radius, space } from '../../../styles/theme';
import { makeStyles, useTheme } from '../../../styles/useTheme';
import { LiveText } from '../../shared/LiveText';

interface Props {
  note: ReplayNote;
  /** Every note's second, in order. */
  times: readonly number[];
  characterIds: (string | null)[];
  onMenu: (note: ReplayNote) => void;
}

function watchFrom(second: number): void {
  const { session } = usePlayer.getState();
  const link = session && linkOf(session);
  seek(second);
  if (link?.kind === 'twitch') openOutside(linkAt(link, second));
}

export const NoteRow = memo(function NoteRow({
  note,
  times,
  characterIds,
  onMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill, ink } = useTheme();
  const lit = usePlayer((player) => times[currentNoteIndex(times, player.time)] === note.timeSec);
  const time = formatTimecode(note.timeSec);
  const watch = (): void => watchFrom(note.timeSec);
  // The whole row takes taps. Its time is the button, since the words may hold links.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={({ pressed, hovered }) => [styles.row, (pressed || hovered) && styles.touched]}
      onPress={useAimedTap(watch)}
    >
      <Touchable
        aria-label={t('replay.goTo', { time })}
        aria-current={lit ? 'time' : undefined}
        style={styles.time}
        onPress={watch}
      >
        <View style={[styles.badge, lit && styles.lit]}>
          <Text variant="monoSmall" color={lit ? onFill : ink.cyan}>
            {time}
          </Text>
        </View>
      </Touchable>
      <Column grow gap={2} style={styles.words}>
        {!!note.body && (
          <LiveText text={note.body} gameId={note.gameId} characterIds={characterIds} />
        )}
        {note.tags.length > 0 && (
          <Text variant={note.body ? 'small' : 'body'} tone="muted">
            {hashTags(note.tags, (tag) => tagLabel(tag, t))}
          </Text>
        )}
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        tone="muted"
        label={t('replay.noteMenu', { time })}
        onPress={() => onMenu(note)}
      />
    </Pressable>
  );
});

const useStyles = makeStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: 14,
    paddingRight: 2,
    paddingVertical: 3,
  },
  touched: { backgroundColor: theme.hover },
  time: { marginRight: 10, borderRadius: radius.sm, backgroundColor: 'transparent' },
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: theme.tint.cyan,
  },
  lit: { backgroundColor: theme.accent },
  words: { paddingTop: 10, paddingBottom: space.sm },
}));
